import { toDoList } from './toDo';

const items = (...specs) => specs.map((id) => ({ id, kind: id.split(' ')[0], date: `2027-01-${id.split(' ')[1]}` }));

test('money that is behind, today’s dues and today’s tasks take turns, before the rest of the week', () => {
  const overdue = items('due 02', 'task 05', 'due 10', 'task 18');
  const coming = items('task 20', 'reminder 20', 'birthday 20', 'due 20', 'due 21', 'holiday 22');
  expect(toDoList({ overdue, coming }, '2027-01-20')).toEqual(
    items('due 02', 'due 20', 'task 20', 'due 10', 'reminder 20', 'task 18', 'task 05', 'due 21'),
  );
});
