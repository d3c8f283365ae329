import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon, IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list';
import { Text } from '../../ui/text';
import { RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PreferencesErrorBanner } from '../preferences/preferences-error-banner';
import { usePreferences } from '../preferences/use-preferences';
import { useStores } from '../stores-context';
import { usePreparationTasks, type PreparationTask } from './use-preparation-tasks';

function TaskRow({ task }: { task: PreparationTask }): ReactElement {
  const { title, reason, icon, href, isDone } = task;
  return (
    <ListRow
      title={title}
      subtitle={isDone ? 'Done' : reason}
      leading={<IconTile icon={isDone ? Check : icon} tone={isDone ? 'green' : 'amber'} />}
      // The anchor keeps the SOS hub below a screen that is opened in its stack.
      onPress={() => router.navigate(href, { withAnchor: true })}
    />
  );
}

interface ProgressToggleProps {
  tasks: PreparationTask[];
  isExpanded: boolean;
  onPress: () => void;
}

function ProgressToggle({ tasks, isExpanded, onPress }: ProgressToggleProps): ReactElement {
  const colors = useColors();
  const doneCount = tasks.filter((task) => task.isDone).length;
  const progress = `${doneCount} of ${tasks.length} done`;
  return (
    <Touchable
      label={`All steps, ${progress}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.toggle, { borderColor: colors.border }]}
    >
      <Row isFlexible gap={4}>
        {tasks.map(({ href }, index) => (
          <View
            key={href}
            style={[
              styles.segment,
              { backgroundColor: index < doneCount ? colors.primary : colors.border },
            ]}
          />
        ))}
      </Row>
      <Text variant="caption" color="primary" isStrong isTabular>
        {progress}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="primary" />
    </Touchable>
  );
}

/** Shows only the next task until it is expanded, so that the trips stay in view. */
function Checklist(): ReactElement {
  const { preferences } = useStores();
  const [isExpanded, setIsExpanded] = useState(false);
  const tasks = usePreparationTasks();
  const nextTask = tasks.find((task) => !task.isDone);
  const visibleTasks = tasks.filter((task) => isExpanded || task === nextTask);
  return (
    <Card isFlush>
      <Row gap={0} style={styles.header}>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {nextTask ? 'Before you set out' : 'Phone set up'}
          </Text>
        </Column>
        <IconButton
          icon={X}
          label="Dismiss checklist"
          onPress={() => preferences.setPreparationDismissed(true)}
        />
      </Row>
      {visibleTasks.map((task) => (
        <TaskRow key={task.href} task={task} />
      ))}
      <ProgressToggle
        tasks={tasks}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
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
  header: { paddingLeft: 12 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderTopWidth: 1,
  },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
