import type { Screens } from '@/types/routes';
import type { MoiRoutes } from '@/types/routes/moi';

import { MoiCounter } from './MoiCounter';
import { MoiEntryForm } from './MoiEntryForm';
import { MoiEvent } from './MoiEvent';
import { MoiEventForm } from './MoiEventForm';
import { MoiEvents } from './MoiEvents';

export const moiScreens: Screens<MoiRoutes> = { MoiEvents, MoiEvent, MoiEventForm, MoiCounter, MoiEntryForm };
