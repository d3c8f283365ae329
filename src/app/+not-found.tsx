export { NotFoundScreen as default } from '../common/screen/not-found-screen';
