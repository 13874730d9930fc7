import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Grid, IconDisc, Row } from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/theme';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import type { TextKey } from '@/locales';
import { quantityPhrase } from '@/rules/farm';
import type { FarmHub } from '@/services/farm/hub';
import type { Link } from '@/types/routes';

export function FarmTiles({ hub: { fields, growing, lastHarvest, animals } }: { hub: FarmHub }) {
  const { t, say } = useWords();
  const go = useGo();
  const reaped = lastHarvest ? say(quantityPhrase(lastHarvest)) : t('farm.noneYet');
  const tiles: [IconName, TextKey, string, Link][] = [
    ['mdi:land-fields', 'farm.fields', t('farm.fieldCount', { count: fields }), { screen: 'Fields' }],
    ['mdi:sprout', 'farm.crops', t('farm.growingCount', { count: growing.length }), { screen: 'Crops' }],
    ['mdi:barley', 'farm.harvests', reaped, { screen: 'Harvests' }],
    ['mdi:cow', 'farm.livestock', t('farm.animalCount', { count: animals }), { screen: 'Animals' }],
  ];
  return (
    <Grid>
      {tiles.map(([icon, title, detail, link]) => (
        <Card key={title} style={styles.tile} onPress={() => go.to(link)}>
          <Row wrap>
            <IconDisc icon={icon} size={36} />
            <Column gap="none" style={styles.words}>
              <AppText strong>{t(title)}</AppText>
              <AppText size="label" color="soft">
                {detail}
              </AppText>
            </Column>
          </Row>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingHorizontal: 10, paddingVertical: SPACE.md },
  words: { maxWidth: '100%' },
});
