export type PeopleRoutes = {
  Person: { id: string };
};
