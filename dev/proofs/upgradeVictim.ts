import { asVictim, openBookIn } from './kills';

asVictim(async ({ folder }: { folder: string }, { begin }) => {
  begin();
  await (await openBookIn(folder)).close();
});
