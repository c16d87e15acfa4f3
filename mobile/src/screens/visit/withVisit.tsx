import type { ComponentType, FunctionComponent, ReactElement } from 'react';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import type { Visit } from '../../domain/visits/visit';
import { useVisit } from '../../hooks/useLog';
import type { StackParams } from '../../navigation/params';

export interface VisitScreenProps<Name extends keyof StackParams> {
  visit: Visit;
  params: StackParams[Name];
}

/** Shows a screen only while the visit that its route names is there. */
export function withVisit<Params extends { visitId: string }>(
  Content: ComponentType<{ visit: Visit; params: Params }>,
): FunctionComponent<{ route: { params: Params } }> {
  return function VisitScreen({ route: { params } }): ReactElement {
    const visit = useVisit(params.visitId);
    return visit ? (
      <Content visit={visit} params={params} />
    ) : (
      <Screen>
        <TopBar />
      </Screen>
    );
  };
}
