import type { AdminGroup } from '@stillpond/contract/routes/admin/groups';
import { overviewRoutes } from '@stillpond/contract/routes/admin/overview';
import { type ReactElement, useState } from 'react';

import { useRouteQuery } from '../../api/routeHooks';
import { CardColumns } from '../../components/CardColumns';
import { QueryResult } from '../../components/QueryResult';
import { SectionCard } from '../../components/SectionCard';
import { DaysChart } from './DaysChart';
import { NoSharesCard, ObstaclesCard } from './ObstaclesCard';

export function SharedReviews({ group }: { group: AdminGroup }): ReactElement {
  const query = useRouteQuery(overviewRoutes.listWeekSummaries, { params: { id: group.id } });
  const [chosenWeek, setChosenWeek] = useState<number>();
  return (
    <QueryResult query={query}>
      {({ items: summaries }) => {
        const summary = summaries.find(({ week }) => week === chosenWeek) ?? summaries.at(-1);
        return (
          <CardColumns>
            <SectionCard
              title="Days practised each week"
              description={
                summary
                  ? 'Group average from shared reviews, counted five people at a time.'
                  : 'Nothing to show yet. A week’s bar appears once five people have shared.'
              }
            >
              <DaysChart
                weeks={group.weeks}
                summaries={summaries}
                selectedWeek={summary?.week}
                onSelect={setChosenWeek}
              />
            </SectionCard>
            {summary ? <ObstaclesCard summary={summary} /> : <NoSharesCard />}
          </CardColumns>
        );
      }}
    </QueryResult>
  );
}
