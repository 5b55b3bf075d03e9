import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Screen } from '@/components/containers/Screen';
import { ExploreCityCard } from '@/components/discover/ExploreCityCard';
import { DiscoverHeader } from '@/components/discover/DiscoverHeader';
import { ExploreIntro } from '@/components/discover/ExploreIntro';
import { FilterSheet } from '@/components/discover/FilterSheet';
import { MemberGrid } from '@/components/discover/MemberGrid';
import { CountryNotice } from '@/components/location/CountryNotice';
import { LocationNotice } from '@/components/location/LocationNotice';
import { useExploreCity } from '@/hooks/use-discover';
import { useRefreshPosition } from '@/hooks/use-refresh-position';
import { useAppSelector } from '@/hooks/use-store';

/** The inactive mode stays mounted and laid out, so it keeps its scroll position. */
function ModeLayer({ isActive, children }: PropsWithChildren<{ isActive: boolean }>) {
  return (
    <View
      aria-hidden={!isActive}
      className="absolute inset-0 bg-background"
      style={{ zIndex: isActive ? 1 : 0, opacity: isActive ? 1 : 0 }}
    >
      {children}
    </View>
  );
}

export function DiscoverScreen() {
  const mode = useAppSelector((state) => state.discover.mode);
  const city = useExploreCity();
  const refreshPosition = useRefreshPosition();
  const isHeaderCollapsed = useSharedValue(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const collapseHeader = (isCollapsed: boolean) => isHeaderCollapsed.set(isCollapsed);
  useEffect(() => isHeaderCollapsed.set(false), [isHeaderCollapsed, mode]);

  return (
    <Screen>
      <View className="flex-1 overflow-hidden">
        <DiscoverHeader
          mode={mode}
          isCollapsed={isHeaderCollapsed}
          onOpenFilters={() => setIsFilterSheetOpen(true)}
        />
        <ModeLayer isActive={mode === 'nearby'}>
          <MemberGrid
            mode="nearby"
            isActive={mode === 'nearby'}
            intro={<LocationNotice />}
            onCollapseHeader={collapseHeader}
            beforeRefresh={refreshPosition}
          />
        </ModeLayer>
        <ModeLayer isActive={mode === 'explore'}>
          {city ? (
            <MemberGrid
              mode="explore"
              isActive={mode === 'explore'}
              intro={
                <>
                  <ExploreCityCard city={city} />
                  <CountryNotice city={city} />
                </>
              }
              onCollapseHeader={collapseHeader}
            />
          ) : (
            mode === 'explore' && <ExploreIntro />
          )}
        </ModeLayer>
      </View>
      {isFilterSheetOpen && <FilterSheet mode={mode} onClose={() => setIsFilterSheetOpen(false)} />}
    </Screen>
  );
}
