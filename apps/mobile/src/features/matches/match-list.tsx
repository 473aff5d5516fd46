import type { MatchItem, MatchProjectsResponse } from '@kids-stem/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { getErrorText } from '../../api';
import { useIsOnline } from '../../platform/services-context';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { formatCount } from '../../ui/format-text';
import { ListScreen } from '../../ui/list-screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { ErrorMessage, OfflineMessage, StateMessage } from '../../ui/state-message';
import { TextButton } from '../../ui/text-button';
import { useColors } from '../../ui/theme';
import { useOpenPaywall } from '../paywall/use-open-paywall';
import { FilterBar } from './filter-bar';
import { MatchCard } from './match-card';
import { SuggestedMaterialCard } from './suggested-material-card';
import { NO_FILTERS, useMatchFilters } from './use-match-filters';
import { useMatches } from './use-matches';

interface MatchListProps {
  /** Confirmed items that count together with the Parts Box. */
  items: MatchItem[];
  Header: ComponentType<{ title: string; action: ReactNode }>;
}

export function MatchList({ items, Header }: MatchListProps): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [filters, setFilters] = useMatchFilters();
  const { data, error, isPlaceholderData, refetch } = useMatches(items, filters);
  const matches = isOnline && !error ? data : undefined;
  const hasFilters = Object.values(filters).some((value) => value !== null);

  function renderEmptyState(): ReactElement {
    if (!isOnline)
      return (
        <OfflineMessage text="Go online for ideas. Your Parts Box and started projects still work." />
      );
    if (error)
      return (
        <ErrorMessage
          title={getErrorText(error)}
          text="We couldn’t load your ideas."
          onRetry={refetch}
        />
      );
    if (!matches) return <MatchSkeleton />;
    return (
      <StateMessage
        illustration="empty-box"
        title="No projects fit these materials yet — add more parts or try Toy Rescue"
      >
        {hasFilters && <Button label="Clear filters" onPress={() => setFilters(NO_FILTERS)} />}
        <Button
          label="Add parts"
          icon={Plus}
          variant={hasFilters ? 'secondary' : 'primary'}
          onPress={() => router.navigate('/part/add')}
        />
        <TextButton label="Try Toy Rescue" onPress={() => router.navigate('/rescue')} />
      </StateMessage>
    );
  }

  return (
    <ListScreen
      header={
        <>
          <Header
            title={
              matches?.totalCount
                ? `${formatCount(matches.totalCount, 'thing')} to build`
                : 'Things to build'
            }
            action={
              matches &&
              isPlaceholderData && (
                <ActivityIndicator aria-label="Updating projects" color={colors.primaryText} />
              )
            }
          />
          <FilterBar filters={filters} onChange={setFilters} />
        </>
      }
      data={matches?.projects ?? []}
      filterKey={JSON.stringify(filters)}
      keyExtractor={({ id }) => id}
      renderItem={(match) => <MatchCard match={match} />}
      emptyState={renderEmptyState()}
      listFooter={matches && <MatchListFooter {...matches} />}
    />
  );
}

function MatchListFooter({
  totalCount,
  projects,
  suggestedMaterial,
}: MatchProjectsResponse): ReactElement {
  const openPaywall = useOpenPaywall();
  const lockedCount = totalCount - projects.length;
  return (
    <>
      {lockedCount > 0 && (
        <Callout
          tone="primary"
          icon={Lock}
          title={`${lockedCount} more with Pro`}
          text={`The free plan shows your top ${projects.length} matches.`}
          onPress={() => openPaywall('match_limit')}
        />
      )}
      {suggestedMaterial && <SuggestedMaterialCard {...suggestedMaterial} />}
    </>
  );
}

function MatchSkeleton(): ReactElement {
  const card = (
    <Card padding={8}>
      <SkeletonBlock height={180} />
      <SkeletonBlock height={22} width="60%" />
      <SkeletonBlock height={26} width="80%" />
    </Card>
  );
  return (
    <Skeleton label="Finding projects">
      {card}
      {card}
    </Skeleton>
  );
}
