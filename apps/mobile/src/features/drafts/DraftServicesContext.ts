import { createRequiredContext } from '../../services/createRequiredContext';
import type { DraftServices } from './createDraftServices';

export const [DraftServicesContext, useDraftServices] =
  createRequiredContext<DraftServices>('DraftServicesContext');
