import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclaimerBanner } from '../../../common/disclaimer-banner';
import { TabScreen } from '../../../common/screen/tab-screen';
import { GuideSearch } from '../../../common/search/guide-search';
import { SCREEN_MARGIN, useIsLargeText } from '../../../ui/theme';
import { HandoverLink } from '../handover/handover-link';
import { SeveritySections } from './severity-sections';
import { TriageCard } from './triage-card';

export function FirstAidListScreen(): ReactElement {
  // With large text, a fixed banner would leave no room for the list.
  const isLargeText = useIsLargeText();
  return (
    <TabScreen title="First Aid" isScrollable={false}>
      {!isLargeText && (
        <View style={styles.fixedBanner}>
          <DisclaimerBanner />
        </View>
      )}
      <GuideSearch
        corpus="firstaid"
        label={isLargeText ? 'Search first aid' : 'Search a symptom or injury'}
        header={isLargeText && <DisclaimerBanner />}
      >
        <TriageCard />
        <HandoverLink />
        <SeveritySections />
      </GuideSearch>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  fixedBanner: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
