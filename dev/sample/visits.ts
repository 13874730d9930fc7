import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { routePath } from '@/dev/browser/routePath';
import { nameOf, recordTables, shapeOf, type RecordTable, type RecordTableName } from '@/schema';
import type { SqlValue } from '@/types/device/storage';
import type { Link, Routes } from '@/types/routes';

export type Ids = Record<RecordTableName | 'conflict', string>;

const MONEY_SECTIONS = ['transactions', 'loans', 'pledges', 'chits', 'insurance', 'assets'] as const;

/** The screens whose parameters cannot be told from their names. */
const special = (ids: Ids): { [Name in keyof Routes]?: Routes[Name][] } => ({
  Tabs: [
    { screen: 'Home' },
    ...MONEY_SECTIONS.map((section) => ({ screen: 'Money' as const, params: { section } })),
    { screen: 'Farm' },
    { screen: 'Moi' },
    { screen: 'People' },
  ],
  Record: [{ table: 'transactions', id: 'gone' }],
  Search: [undefined, { text: 'முரு' }],
  DeleteCategory: [{ id: ids.categories }],
  Credit: [{ personId: ids.people }],
  RateForm: [{ from: 'SGD', to: 'INR' }],
  FamilyLinkForm: [{ personId: ids.people }],
  MoiCashCount: [{ eventId: ids.moiEvents }],
  MoiCashTally: [{ eventId: ids.moiEvents }],
  MoiSpending: [{ eventId: ids.moiEvents }],
  MoiCounter: [{ eventId: ids.moiEvents }],
  RepaymentForm: [{ debtId: ids.loans }],
  TopUpForm: [{ debtId: ids.loans }],
  NewRateForm: [{ debtId: ids.loans }],
  RenewalForm: [{ debtId: ids.pledges, id: ids.renewals }],
  Schedule: [{ debtId: ids.loans }],
  MaturityForm: [{ savingId: ids.assets }],
  BillPaymentForm: [{ billId: ids.bills }],
  PremiumForm: [{ id: ids.premiums }],
  AnimalEventForm: [{ livestockId: ids.livestock }, { livestockId: ids.livestock, kind: 'calved' }],
  SaleForm: [{ harvestId: ids.harvests }, { livestockId: ids.livestock }, { id: ids.sales }],
  AdvanceForm: [{ workerId: ids.workers }],
  Planner: [{ section: 'notes' }, { section: 'tasks' }, { section: 'reminders' }],
  AddPhoto: [{ table: 'pledges', id: ids.pledges }],
  Conflict: [{ id: ids.conflict }],
});

const IRREGULAR: Record<string, string> = { person: 'people', animal: 'livestock' };

/** `Chit` opens a chit, `ChitForm` a new one and that chit, and any other screen opens as it is. */
function byName(screen: string, ids: Record<string, string>) {
  const kind = screen.replace(/Form$/, '').replace(/^./, (letter) => letter.toLowerCase());
  const id = ids[IRREGULAR[kind] ?? `${kind.replace(/y$/, 'ie')}s`];
  return id === undefined ? [undefined] : screen.endsWith('Form') ? [undefined, { id }] : [{ id }];
}

/** Read from the source, because screens cannot be loaded outside React Native. */
function screenNames() {
  const app = join(__dirname, '../../app');
  return readdirSync(app, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === 'screens.ts')
    .flatMap((path) => readFileSync(join(app, path), 'utf8').match(/(?<=^export \{.*)\w+(?=,| \})/gm) ?? []);
}

/** In each table, the first record that the most other records point at, so that its screen is a full one. */
function busiest(table: RecordTable) {
  const pointers = recordTables.flatMap((other) =>
    shapeOf(other)
      .fields.filter(({ target }) => target === table)
      .map(({ name }) => ` union all select "${name}" from "${nameOf(other)}"`),
  );
  const own = `select id from "${nameOf(table)}" where deletedAt is null and seq > 0`;
  const written = `(select seq from "${nameOf(table)}" where id = uses.id)`;
  return `select '${nameOf(table)}', (select id from (${own}${pointers.join('')}) uses where id in (${own}) group by id order by count(*) desc, ${written} limit 1)`;
}

type Query = (sql: string) => Promise<SqlValue[][]>;

export async function busiestIds(query: Query): Promise<Ids> {
  const conflict = `select 'conflict', min(id) from openConflicts`;
  return Object.fromEntries(await query([...recordTables.map(busiest), conflict].join(' union all ')));
}

/** A link to every route, with records from this book. A screen that needs a record which the book lacks is left out. */
export async function visitsIn(query: Query): Promise<Link[]> {
  const ids = await busiestIds(query);
  const listed: Record<string, unknown[]> = special(ids);
  return screenNames()
    .flatMap((screen) => (listed[screen] ?? byName(screen, ids)).map((params) => ({ screen, params }) as Link))
    .filter(({ params }) => !Object.values(params ?? {}).includes(null));
}

export function urlOf(link: Link): string {
  const { screen, params } = (link.screen === 'Tabs' ? link.params : link) as {
    screen: string;
    params?: Record<string, string>;
  };
  return `/${screen === 'Home' ? '' : routePath(screen)}${params ? `?${new URLSearchParams(params)}` : ''}`;
}
