import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LEAD_OVERLAP, RADIUS, SPACE, TOUCH } from '@/constants/theme';
import { themedStyles } from '@/context/ThemeContext';
import { useGo } from '@/hooks/useGo';
import { useLargeText } from '@/hooks/useLargeText';
import { useWords } from '@/hooks/useWords';
import { hasTamil } from '@/rules/text';

import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** By default the back button leaves the screen. The four tabs have none. */
  back?: false | (() => void);
  /** `RoundButton`s. */
  actions?: ReactNode;
  /** The answer that the screen exists to give, with `Tag`s beside it. */
  hero?: { label?: string; figure: string; tags?: ReactNode };
  /** Leaves room for a lead card to overlap it. */
  lead?: boolean;
  /** More of the header, under the title. */
  band?: ReactNode;
}

function LeaveButton() {
  return <RoundButton icon="arrow-back" label={useWords().t('common.back')} onPress={useGo().back} />;
}

/** A longer figure would not fit the narrowest phone at the hero size. */
const HERO_LENGTH = 12;
/** Between two buttons, a longer Tamil title would wrap at the title size. */
const TAMIL_TITLE_LENGTH = 12;

export function ScreenHeader({ title, subtitle, back, actions, hero, lead, band }: ScreenHeaderProps) {
  const styles = useStyles();
  const { t } = useWords();
  const large = useLargeText();
  const crowded = !!actions && back !== false && title.length > TAMIL_TITLE_LENGTH && hasTamil(title);
  const titles = (
    <>
      {title ? (
        <AppText role="heading" size={large || crowded ? 'heading' : 'title'} color="onBand">
          {title}
        </AppText>
      ) : null}
      {subtitle ? (
        <AppText size="label" color="onBandSoft">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View style={[styles.header, lead && styles.lead, { paddingTop: useSafeAreaInsets().top + SPACE.md }]}>
      <Row style={styles.bar}>
        {back ? (
          <RoundButton icon="arrow-back" label={t('common.back')} onPress={back} />
        ) : (
          back !== false && <LeaveButton />
        )}
        <Column fill gap="none">
          {!large && titles}
        </Column>
        {actions}
      </Row>
      {large && titles}
      {hero && (
        <Row spread>
          <Column gap="none" style={styles.figure}>
            {hero.label ? (
              <AppText size="label" color="onBandSoft">
                {hero.label}
              </AppText>
            ) : null}
            <AppText
              testID="hero"
              size={large ? 'medium' : hero.figure.length > HERO_LENGTH ? 'large' : 'hero'}
              color="onBand"
            >
              {hero.figure}
            </AppText>
          </Column>
          <Column gap="xs" style={large ? styles.tagsBelow : styles.tags}>
            {hero.tags}
          </Column>
        </Row>
      )}
      {band}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.band,
  },
  lead: {
    marginBottom: -LEAD_OVERLAP - SPACE.md,
    paddingBottom: LEAD_OVERLAP + SPACE.md,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  bar: { minHeight: TOUCH },
  figure: { maxWidth: '100%' },
  tags: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  tagsBelow: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
}));
