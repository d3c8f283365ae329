import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { usePreferences } from '../preferences/use-preferences';
import { useStores } from '../stores-context';

export function PreparationCard(): ReactElement | null {
  const { preferences } = useStores();
  const isHidden = usePreferences((state) => state.isLoading || state.isPreparationDismissed);
  if (isHidden) return null;
  const dismiss = (): Promise<void> => preferences.setPreparationDismissed(true);
  return (
    <Card>
      <SectionHeader
        title="Before you set out"
        action={<IconButton icon={X} label="Dismiss checklist" onPress={dismiss} />}
      />
      <ListRow title="Add a contact" onPress={() => router.navigate('/contacts')} />
    </Card>
  );
}
