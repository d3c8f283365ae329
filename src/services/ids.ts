export interface IdService {
  createUuid(): string;
}
