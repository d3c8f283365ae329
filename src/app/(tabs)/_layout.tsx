export { TabsLayout as default } from '../../common/navigation/tabs-layout';
