import { AddCropButton } from '@/components/farm/CropInput';
import { CropRow } from '@/components/farm/CropRow';
import { FarmTiles } from '@/components/farm/FarmTiles';
import { MilkTodayCard } from '@/components/farm/MilkTodayCard';
import { SearchButton } from '@/components/frame/SearchButton';
import { AppText, Card, EntryRow, Grid, Loaded, Page, SectionTitle } from '@/components/ui';
import { WagesDueCard } from '@/components/wages/WagesDueCard';
import { useGo } from '@/hooks/useGo';
import { useWords } from '@/hooks/useWords';
import { areaPhrase } from '@/rules/farm';
import { useFarmHubQuery } from '@/store/farm';
import { useWagesDueQuery } from '@/store/wages';

export function FarmTab() {
  const { t, say } = useWords();
  const go = useGo();
  const query = useFarmHubQuery();
  const { data: due } = useWagesDueQuery();
  const { acres = '0', animals = 0 } = query.data ?? {};
  const subtitle = say([
    acres !== '0' ? areaPhrase(acres) : null,
    animals ? t('farm.animalCount', { count: animals }) : null,
  ]);

  return (
    <Page tab lead title={t('common.farm')} subtitle={subtitle} actions={<SearchButton />}>
      <Grid>
        <MilkTodayCard />
        <WagesDueCard />
      </Grid>
      <Loaded query={query}>
        {(hub) => (
          <>
            <FarmTiles hub={hub} />
            <Card rows>
              <EntryRow
                icon="people"
                title={t('wages.workers')}
                detail={due && t('wages.heads', { count: due.onSheet })}
                onPress={() => go.to({ screen: 'Workers' })}
              />
            </Card>
            <SectionTitle title={t('farm.growingCrops')} />
            {hub.growing.length > 0 ? (
              <Card rows>
                {hub.growing.map((crop) => (
                  <CropRow key={crop.id} crop={crop} />
                ))}
              </Card>
            ) : (
              <Card>
                <AppText color="soft">{t('farm.noCropsHint')}</AppText>
                <AddCropButton />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
