import { captureState } from './capture-state';

captureState('app-not-found', { url: '/unknown' });
