import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Heading, Text } from '../../ui/text';
import { useIsCompact } from '../../ui/use-is-compact';
import { getToolName } from '../materials/material-text';

export function ToolList({ toolIds }: { toolIds: string[] }): ReactElement | null {
  const isCompact = useIsCompact();
  if (toolIds.length === 0) return null;
  return (
    <Column gap={12}>
      <Heading>Tools</Heading>
      <Card padding={12}>
        <Row gap={12} wrap>
          {toolIds.map((toolId) => (
            <View key={toolId} style={[styles.tool, { minWidth: isCompact ? '100%' : '46%' }]}>
              <MaterialPicture materialId={toolId} size={44} />
              <Text variant="bodyStrong">{capitalizeText(getToolName(toolId))}</Text>
            </View>
          ))}
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  tool: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
});
