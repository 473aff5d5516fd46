import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { formatCount, formatList } from '../../ui/format-text';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { createStylesHook, useColors } from '../../ui/theme';
import { radii } from '../../ui/tokens';
import { computeColumnWidth, useColumnCount } from '../../ui/use-column-count';
import { CONCEPTS } from '../projects/concepts';
import { BADGE_LEVEL_THRESHOLDS, computeBadges, type Badge } from './badges';
import { useCompletedBuilds } from './use-completed-builds';

const MIN_BADGE_WIDTH = 68;
const MAX_COLUMN_COUNT = 4;

export function BadgeShelf(): ReactElement {
  const styles = useStyles();
  const badges = computeBadges(useCompletedBuilds());
  const columnCount = Math.min(MAX_COLUMN_COUNT, useColumnCount(MIN_BADGE_WIDTH));
  return (
    <Card>
      <Column gap={2}>
        <Heading variant="subheading">Your badges</Heading>
        <Text variant="caption" color="textSecondary">
          Stars for {formatList(BADGE_LEVEL_THRESHOLDS.map(String))} projects of a kind.
        </Text>
      </Column>
      <View style={styles.grid}>
        {badges.map((badge) => (
          <View key={badge.conceptId} style={{ width: computeColumnWidth(columnCount) }}>
            <BadgeMedal {...badge} />
          </View>
        ))}
      </View>
    </Card>
  );
}

function BadgeMedal({ conceptId, level }: Badge): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { badgeName, icon } = CONCEPTS[conceptId];
  const isEarned = level > 0;
  return (
    <Column
      accessible
      role="img"
      aria-label={`${badgeName}, ${formatCount(level, 'star')}`}
      gap={4}
      align="center"
    >
      <View style={[styles.medal, isEarned && styles.earnedMedal]}>
        <Icon icon={icon} size={26} color={isEarned ? 'onAccent' : 'control'} />
      </View>
      <Row gap={2} aria-hidden>
        {BADGE_LEVEL_THRESHOLDS.map((threshold, index) => (
          <Star
            key={threshold}
            size={13}
            strokeWidth={2.4}
            color={index < level ? colors.accentEdge : colors.control}
            fill={index < level ? colors.accent : 'none'}
          />
        ))}
      </Row>
      <Text variant="tag" color={isEarned ? 'text' : 'textSecondary'} align="center">
        {badgeName.replace(' ', '\n')}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16 },
  medal: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  earnedMedal: { backgroundColor: colors.accent, boxShadow: `0 3px 0 ${colors.accentEdge}` },
}));
