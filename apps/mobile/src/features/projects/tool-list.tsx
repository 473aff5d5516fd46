import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { capitalizeText } from '../../ui/format-text';
import { Column, Row } from '../../ui/layout';
import { MaterialPicture } from '../../ui/material-picture';
import { Heading, Text } from '../../ui/text';
import { getToolName } from '../materials/material-text';

export function ToolList({ toolIds }: { toolIds: string[] }): ReactElement | null {
  if (toolIds.length === 0) return null;
  return (
    <Column gap={12}>
      <Heading>Tools</Heading>
      <Card padding={12}>
        <Row gap={12} wrap>
          {toolIds.map((toolId) => (
            <View key={toolId} style={styles.tool}>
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
  tool: { minWidth: '46%', maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
});
