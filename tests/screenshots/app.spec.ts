import { captureState } from './capture-state';

captureState('app-not-found', { url: '/unknown' });

captureState('app-render-error', {
  url: '/trips',
  hasSampleData: true,
  async arrange(preview) {
    await preview.getControl(/^Ridge walk/).waitFor();
    // An object without a prototype cannot become a string, so building a photo's URI throws.
    await preview.page.evaluate(
      'previewDevice.setState({ documentDirectory: Object.create(null) })',
    );
    await preview.pressControl(/^Ridge walk/);
    await preview.getText('This screen has a problem').waitFor();
    // Expo's development overlay reports the same error.
    await preview.page.addStyleTag({ content: 'body > :not(#root) { display: none }' });
  },
});
