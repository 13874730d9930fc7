import { useState } from 'react';
import { Button, ScrollView, StyleSheet, Text, View } from 'react-native';

import { LIGHT, SPACE } from '@/constants/theme';
import type { HeadlessDevice } from '@/types/device';

import { runCheck, TITLES } from '../contract';
import { ACTIONS, type User } from '../contract/check';

interface Result {
  title: string;
  outcome: 'passed' | 'skipped' | 'failed';
  error?: string;
}

interface Question {
  text: string;
  choices: string[];
  answer(choice: string): void;
}

/** Runs the contract suite, with whoever holds the phone as its user. The results also go to the terminal. */
export function ContractScreen({ device, titles = TITLES }: { device: HeadlessDevice; titles?: string[] }) {
  const [results, setResults] = useState<Result[]>([]);
  const [running, setRunning] = useState<{ title: string; giveUp(): void }>();
  const [question, setQuestion] = useState<Question>();

  const ask = (text: string, ...choices: string[]) =>
    new Promise<string>((answer) => setQuestion({ text, choices, answer })).finally(() => setQuestion(undefined));

  const user: User = {
    will: async (action) => void (await ask(ACTIONS[action], 'Go')),
    saw: async (text) => (await ask(`Did it show “${text}”?`, 'Yes', 'No')) === 'Yes',
  };

  const run = (title: string) =>
    new Promise<Result>((resolve) => {
      const fail = (error: unknown) => resolve({ title, outcome: 'failed', error: String(error) });
      setRunning({ title, giveUp: () => fail('It did not finish.') });
      runCheck(title, device, user).then((outcome) => resolve({ title, outcome }), fail);
    });

  async function runAll() {
    setResults([]);
    for (const title of titles) {
      const result = await run(title);
      console.log(lineOf(result));
      setQuestion(undefined);
      setResults((earlier) => [result, ...earlier]);
    }
    setRunning(undefined);
  }

  const count = (wanted: string) => `${results.filter(({ outcome }) => outcome === wanted).length} ${wanted}`;

  return (
    <View style={styles.page}>
      <Text style={styles.heading}>{['passed', 'failed', 'skipped'].map(count).join(', ')}</Text>
      {running ? (
        <Text style={styles.line}>{running.title}</Text>
      ) : (
        <Button title="Run the checks" onPress={() => void runAll()} />
      )}
      {question && <Text style={styles.heading}>{question.text}</Text>}
      {question?.choices.map((choice) => (
        <Button key={choice} title={choice} onPress={() => question.answer(choice)} />
      ))}
      <ScrollView>
        {results.map((result) => (
          <Text key={result.title} style={[styles.line, result.outcome === 'failed' && styles.failed]}>
            {lineOf(result)}
          </Text>
        ))}
      </ScrollView>
      {running && <Button title="This check is stuck" color={LIGHT.danger} onPress={running.giveUp} />}
    </View>
  );
}

const lineOf = ({ title, outcome, error }: Result) => [outcome, title, error].filter(Boolean).join(': ');

const styles = StyleSheet.create({
  page: { flex: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: 64, backgroundColor: LIGHT.card },
  heading: { fontSize: 20, color: LIGHT.ink },
  line: { paddingVertical: SPACE.xs, color: LIGHT.ink },
  failed: { color: LIGHT.danger },
});
