import type { Services } from '../../src/services/services';
import type { FakeDisk } from '../fakes/fake-disk';

export async function insertSampleData(_services: Services, _disk: FakeDisk): Promise<void> {
  return undefined;
}
