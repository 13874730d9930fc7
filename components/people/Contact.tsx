import { AppText, Button, Card, Row } from '@/components/ui';
import { useHandoff } from '@/hooks/useHandoff';
import { useWords } from '@/hooks/useWords';
import type { PersonDetails } from '@/services/people/people';
import { distinct } from '@/utils/collections';

/** Phone numbers and notes, those of merged records too. */
export function Contact({ person }: { person: PersonDetails }) {
  const { t } = useWords();
  const { call } = useHandoff();
  const all = (field: 'phone' | 'notes') => distinct([person, ...person.merged].map((row) => row[field] || null));
  const [phones, notes] = [all('phone'), all('notes')];
  if (phones.length + notes.length === 0) return null;

  return (
    <Card>
      {phones.map((phone) => (
        <Row key={phone} spread>
          <AppText size="small">{phone}</AppText>
          <Button kind="mint" icon="call" label={t('people.call')} onPress={() => call(phone)} />
        </Row>
      ))}
      {notes.map((note) => (
        <AppText key={note} color="soft">
          {note}
        </AppText>
      ))}
    </Card>
  );
}
