import { AppText } from './AppText';
import { Row } from './Layout';

export function SectionTitle({ title, aside }: { title: string; aside?: string }) {
  return (
    <Row spread>
      <AppText role="heading" size="heading" color="onTint">
        {title}
      </AppText>
      {aside ? (
        <AppText size="label" color="soft">
          {aside}
        </AppText>
      ) : null}
    </Row>
  );
}
