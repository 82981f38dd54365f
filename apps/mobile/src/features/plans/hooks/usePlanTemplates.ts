import { type PlanContent, planTemplateRoutes as routes } from '@stepwell/domain';
import { type Read, useRead, useWrite } from '../../../hooks/index.ts';

interface PlanTemplates {
  list: Read<typeof routes.list>;
  save: (name: string, content: PlanContent) => Promise<unknown>;
  rename: (id: string, name: string) => Promise<unknown>;
  remove: (id: string) => Promise<unknown>;
}

export function usePlanTemplates(): PlanTemplates {
  const save = useWrite(routes.save);
  const rename = useWrite(routes.rename);
  const remove = useWrite(routes.remove);
  return {
    list: useRead(routes.list),
    save: (name, content) => save.mutateAsync({ body: { name, content } }),
    rename: (id, name) => rename.mutateAsync({ params: { id }, body: { name } }),
    remove: id => remove.mutateAsync({ params: { id } }),
  };
}
