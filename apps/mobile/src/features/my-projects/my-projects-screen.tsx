import type { ActiveProject } from '@kids-stem/domain';
import { router } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useAccount, useActiveProjects } from '../../account';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-text';
import { ListScreen } from '../../ui/list-screen';
import { TabHeader } from '../../ui/screen-header';
import { SegmentedTabs } from '../../ui/segmented-tabs';
import { StateMessage } from '../../ui/state-message';
import { TextButton } from '../../ui/text-button';
import { BadgeShelf } from '../learning/badge-shelf';
import { FirstSyncGate } from '../sync-status/first-sync-gate';
import { SyncBanner } from '../sync-status/sync-banner';
import { BuildCard } from './build-card';

type ProjectTab = 'active' | 'completed';

const TABS: { value: ProjectTab; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'completed', label: 'Completed' },
];

const EMPTY_STATE_BY_TAB = {
  active: {
    illustration: 'tools-group',
    title: 'Nothing on the workbench',
    text: 'Start a project, and you can pick it up here any time.',
  },
  completed: {
    illustration: 'balloon-racer',
    title: 'No finished builds yet',
    text: 'Finish a project to earn your first badge.',
  },
} as const;

export function MyProjectsScreen(): ReactElement {
  const { sync } = useAccount();
  const activeProjects = useActiveProjects();
  const [tab, setTab] = useState<ProjectTab>('active');
  const [areAbandonedShown, setAreAbandonedShown] = useState(false);

  const tabProjects = activeProjects
    .filter(({ status }) => status === tab)
    .sort(compareCompletionTimes);
  const abandonedProjects =
    tab === 'active' ? activeProjects.filter(({ status }) => status === 'abandoned') : [];

  return (
    <ListScreen
      header={
        <>
          <TabHeader title="My Projects" />
          <SegmentedTabs tabs={TABS} selectedValue={tab} onSelect={setTab} />
          <SyncBanner />
        </>
      }
      data={areAbandonedShown ? [...tabProjects, ...abandonedProjects] : tabProjects}
      filterKey={tab}
      onRefresh={() => sync.syncNow()}
      keyExtractor={({ id }) => id}
      renderItem={(activeProject) => <BuildCard activeProject={activeProject} />}
      listHeader={tab === 'completed' && tabProjects.length > 0 && <BadgeShelf />}
      listFooter={
        abandonedProjects.length > 0 && (
          <TextButton
            label={`${areAbandonedShown ? 'Hide' : 'Show'} ${formatCount(abandonedProjects.length, 'abandoned project')}`}
            onPress={() => setAreAbandonedShown(!areAbandonedShown)}
          />
        )
      }
      emptyState={
        <FirstSyncGate>
          <StateMessage {...EMPTY_STATE_BY_TAB[tab]}>
            <Button
              label="Find a project"
              icon={Lightbulb}
              onPress={() => router.navigate('/ideas')}
            />
          </StateMessage>
        </FirstSyncGate>
      }
    />
  );
}

/** Puts the latest completion first, and keeps the order of unfinished projects. */
function compareCompletionTimes(first: ActiveProject, second: ActiveProject): number {
  if (first.completedAt === null || second.completedAt === null) return 0;
  return Date.parse(second.completedAt) - Date.parse(first.completedAt);
}
