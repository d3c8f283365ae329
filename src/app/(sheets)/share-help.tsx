export { ShareHelpSheet as default } from '../../features/help-message/share-help-sheet';
