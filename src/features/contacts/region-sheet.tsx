import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { usePreferences } from '../../common/preferences/use-preferences';
import { selectDetectedRegionCode } from '../../common/region/region-selectors';
import { goBack } from '../../common/screen/go-back';
import { SCREEN_CONTENT_STYLE } from '../../common/screen/screen-frame';
import { SheetScreen } from '../../common/screen/sheet-screen';
import { useStores } from '../../common/stores-context';
import { getRegionNumbers } from '../../content/emergency-numbers';
import { searchRegions } from '../../content/region-search';
import type { Region } from '../../content/regions';
import { useServices } from '../../services/services-context';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { ListCell, ListRow } from '../../ui/list';
import { SearchField } from '../../ui/search-field';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';

interface RegionRowProps {
  region: Region;
  isChosen: boolean;
  isDetected: boolean;
  onChoose: (regionCode: string) => void;
}

const RegionRow = memo(function RegionRow(props: RegionRowProps): ReactElement {
  const { region, isChosen, isDetected } = props;
  const numbers = getRegionNumbers(region.code).officialNumbers.map((entry) => entry.number);
  return (
    <ListRow
      title={region.name}
      subtitle={numbers.join(' · ') || 'No numbers listed'}
      label={[region.name, isDetected && 'suggested', isChosen && 'selected']
        .filter(Boolean)
        .join(', ')}
      trailingIcon={isChosen ? Check : null}
      onPress={() => props.onChoose(region.code)}
    >
      {isDetected && (
        <Text variant="caption" color="primary" isStrong>
          Suggested by your phone&apos;s settings
        </Text>
      )}
    </ListRow>
  );
});

/** The wrapper keeps it at the top, where the keyboard does not cover it. */
function NoMatch(): ReactElement {
  return (
    <View>
      <EmptyState
        image={<IconTile icon={SearchX} tone="neutral" size={88} isRound />}
        title="No country matches"
        message="Try its name in English."
      />
    </View>
  );
}

/** Without a query, the regions in `pinnedCodes` come first. */
function listVisibleRegions(query: string, pinnedCodes: (string | null)[]): Region[] {
  const regions = searchRegions(query);
  if (query.trim() !== '') return regions;
  return [
    ...regions.filter(({ code }) => pinnedCodes.includes(code)),
    ...regions.filter(({ code }) => !pinnedCodes.includes(code)),
  ];
}

export function RegionSheet(): ReactElement {
  const { haptics } = useServices();
  const { preferences } = useStores();
  const chosenCode = usePreferences((state) => state.chosenRegionCode);
  const detectedCode = usePreferences(selectDetectedRegionCode);
  const [query, setQuery] = useState('');
  const isClosing = useRef(false);
  const list = useRef<FlatList<Region>>(null);
  const regions = listVisibleRegions(query, [chosenCode, detectedCode]);

  const chooseRegion = useCallback(
    (regionCode: string) => {
      // The rows remain tappable during the closing transition.
      if (isClosing.current) return;
      isClosing.current = true;
      haptics.playEffect('selection');
      void preferences.chooseRegion(regionCode);
      goBack();
    },
    [haptics, preferences],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    // The best match is first, and the list would keep its offset.
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <SheetScreen title="Country or region" isScrollable={false}>
      <View style={styles.search}>
        <SearchField label="Find a country" value={query} onChangeText={changeQuery} />
      </View>
      <FlatList
        ref={list}
        data={regions}
        keyExtractor={(region) => region.code}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={5}
        ListEmptyComponent={NoMatch}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === regions.length - 1}>
            <RegionRow
              region={item}
              isChosen={item.code === chosenCode}
              isDetected={item.code === detectedCode}
              onChoose={chooseRegion}
            />
          </ListCell>
        )}
      />
    </SheetScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
