export { StackLayout as default } from '../../../common/navigation/stack-layout';

export const unstable_settings = { anchor: 'index' };
