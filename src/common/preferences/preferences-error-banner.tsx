import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { SaveErrorBanner } from '../forms/save-error-banner';
import { useStores } from '../stores-context';
import { usePreferences } from './use-preferences';

/** Renders nothing while every preference is saved. */
export function PreferencesErrorBanner(): ReactElement {
  const { preferences } = useStores();
  const saveError = usePreferences((state) => state.saveError);
  return (
    <SaveErrorBanner title="Your choice lasts only until the app closes" error={saveError}>
      <Button label="Save again" variant="surface" isCompact onPress={preferences.synchronize} />
    </SaveErrorBanner>
  );
}
