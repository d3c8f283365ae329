import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { PreferencesErrorBanner } from '../preferences/preferences-error-banner';
import { usePreferences } from '../preferences/use-preferences';
import { useStores } from '../stores-context';
import { usePreparationTasks, type PreparationTask } from './use-preparation-tasks';

function TaskButton({ task }: { task: PreparationTask }): ReactElement {
  const { title, isDone } = task;
  return (
    <Touchable
      label={isDone ? `${title}, done` : title}
      // The anchor keeps the SOS hub below a screen that is opened in its stack.
      onPress={() => router.navigate(task.href, { withAnchor: true })}
      style={styles.task}
    >
      <IconTile
        icon={isDone ? Check : task.icon}
        tone={isDone ? 'green' : 'amber'}
        size={40}
        isRound={isDone}
      />
      <Text variant="small" color={isDone ? 'textMuted' : 'text'}>
        {task.shortTitle}
      </Text>
    </Touchable>
  );
}

function Checklist(): ReactElement {
  const { preferences } = useStores();
  const tasks = usePreparationTasks();
  const doneCount = tasks.filter((task) => task.isDone).length;
  return (
    <Card isFlush>
      <Row gap={0} style={styles.header}>
        <Column isFlexible style={styles.titles}>
          <Text variant="heading" role="heading">
            Before you set out
          </Text>
          <Text variant="caption" color="textMuted">
            {`${doneCount} of ${tasks.length} done`}
          </Text>
        </Column>
        <IconButton
          icon={X}
          label="Dismiss checklist"
          onPress={() => preferences.setPreparationDismissed(true)}
        />
      </Row>
      <Row gap={2} isWrapping style={styles.tasks}>
        {tasks.map((task) => (
          <TaskButton key={task.href} task={task} />
        ))}
      </Row>
    </Card>
  );
}

/** Leads to the details and permission prompts that should not first come up in an emergency. */
export function PreparationCard(): ReactElement {
  const isHidden = usePreferences((state) => state.isLoading || state.isPreparationDismissed);
  return (
    <>
      <PreferencesErrorBanner />
      {!isHidden && <Checklist />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', paddingLeft: 14, paddingRight: 2, paddingTop: 2 },
  titles: { paddingTop: 10 },
  tasks: { padding: 6, paddingBottom: 8 },
  task: { flexGrow: 1, alignItems: 'center', gap: 4, paddingVertical: 4 },
});
