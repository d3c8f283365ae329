/** Ends the request. Further calls do nothing. */
export type ReleaseRequest = () => void;

/** Requests may overlap; each effect lasts until its last request is released. */
export interface DisplayService {
  requestKeepAwake(): ReleaseRequest;
  requestFullBrightness(): ReleaseRequest;
}
