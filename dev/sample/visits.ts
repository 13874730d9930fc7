import { nameOf, recordTables, shapeOf, type RecordTable, type RecordTableName } from '@/schema';
import type { SqlValue } from '@/types/device/storage';
import type { Link, Routes } from '@/types/routes';
import { routePath } from '@/utils/routePath';

export type Ids = Record<RecordTableName | 'conflict', string>;

const plain = [undefined];
const form = (id: string) => [undefined, { id }];
const MONEY_SECTIONS = ['transactions', 'loans', 'pledges', 'chits', 'insurance', 'assets'] as const;

/** Its type makes a new route fail the type check until it is listed here. */
const parameters = (ids: Ids): { [Name in keyof Routes]: Routes[Name][] } => ({
  Tabs: [
    { screen: 'Home' },
    ...MONEY_SECTIONS.map((section) => ({ screen: 'Money' as const, params: { section } })),
    { screen: 'Farm' },
    { screen: 'People' },
  ],
  Record: [{ table: 'transactions', id: 'gone' }],
  Search: [undefined, { text: 'முரு' }],
  TransactionForm: form(ids.transactions),
  Summary: plain,
  Categories: plain,
  CategoryForm: plain,
  RateForm: [{ from: 'SGD', to: 'INR' }],
  Person: [{ id: ids.people }],
  PersonForm: form(ids.people),
  FamilyLinkForm: [{ personId: ids.people }],
  MoiEvents: plain,
  MoiEvent: [{ id: ids.moiEvents }],
  MoiEventForm: form(ids.moiEvents),
  MoiCounter: [{ eventId: ids.moiEvents }],
  MoiEntryForm: form(ids.moiEntries),
  Loan: [{ id: ids.loans }],
  LoanForm: form(ids.loans),
  Pledge: [{ id: ids.pledges }],
  PledgeForm: form(ids.pledges),
  RepaymentForm: [{ debtId: ids.loans }],
  Owed: plain,
  Chit: [{ id: ids.chits }],
  ChitForm: form(ids.chits),
  Policy: [{ id: ids.policies }],
  PolicyForm: form(ids.policies),
  PremiumForm: [{ id: ids.premiums }],
  AssetForm: form(ids.assets),
  NetWorth: plain,
  MilkSheet: plain,
  MilkMonth: plain,
  MilkBills: plain,
  MilkBillForm: form(ids.milkBills),
  Fields: plain,
  Field: [{ id: ids.fields }],
  FieldForm: form(ids.fields),
  Crops: plain,
  Crop: [{ id: ids.crops }],
  CropForm: form(ids.crops),
  Harvests: plain,
  HarvestForm: form(ids.harvests),
  Animals: plain,
  Animal: [{ id: ids.livestock }],
  AnimalForm: form(ids.livestock),
  WageSheet: plain,
  Workers: plain,
  Worker: [{ id: ids.workers }],
  WorkerForm: form(ids.workers),
  AdvanceForm: [{ workerId: ids.workers }],
  Settle: plain,
  Settlement: [{ id: ids.settlements }],
  Panchangam: plain,
  Calendar: plain,
  Planner: [{ section: 'notes' }, { section: 'tasks' }, { section: 'reminders' }],
  NoteForm: form(ids.notes),
  TaskForm: form(ids.tasks),
  Reminder: [{ id: ids.reminders }],
  ReminderForm: form(ids.reminders),
  Settings: plain,
  Location: plain,
  SetPin: plain,
  RecentlyDeleted: plain,
  Backup: plain,
  Restore: plain,
  Sync: plain,
  Conflicts: plain,
  Conflict: [{ id: ids.conflict }],
  ReviewItems: plain,
  Import: plain,
  Export: plain,
});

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
  const conflict = `select 'conflict', cast(min(seq) as text) from rowVersions where reason = 'conflict'`;
  return Object.fromEntries(await query([...recordTables.map(busiest), conflict].join(' union all ')));
}

/** A link to every route, with records from this book. A screen that needs a record which the book lacks is left out. */
export async function visitsIn(query: Query): Promise<Link[]> {
  return Object.entries(parameters(await busiestIds(query)))
    .flatMap(([screen, all]) => all.map((params) => ({ screen, params }) as Link))
    .filter(({ params }) => !Object.values(params ?? {}).includes(null));
}

export function urlOf(link: Link): string {
  const { screen, params } = (link.screen === 'Tabs' ? link.params : link) as {
    screen: string;
    params?: Record<string, string>;
  };
  return `/${screen === 'Home' ? '' : routePath(screen)}${params ? `?${new URLSearchParams(params)}` : ''}`;
}
