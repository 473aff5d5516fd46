import type { ReactElement } from 'react';
import { useStoredValue } from '../../account';
import { ScreenHeader } from '../../ui/screen-header';
import { confirmDraftValue, listMatchItems } from '../confirm/confirm-draft';
import { MatchList } from './match-list';

/** Matches for the confirmed items of the latest scan together with the Parts Box. */
export function MatchesScreen(): ReactElement {
  const [draft] = useStoredValue(confirmDraftValue);
  return <MatchList items={listMatchItems(draft)} Header={ScreenHeader} />;
}
