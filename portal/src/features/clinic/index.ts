import {
  CalendarDays,
  CalendarOff,
  CalendarSearch,
  ClipboardList,
  Stethoscope,
} from 'lucide-react';
import type { Feature } from '../feature';
import { AgendaPage } from './AgendaPage';
import { AppointmentList } from './AppointmentList';
import { AppointmentTiles } from './AppointmentTiles';
import { ProcedureCreate, ProcedureEdit } from './ProcedureForm';
import { ProcedureList } from './ProcedureList';
import { ProfessionalCreate, ProfessionalEdit } from './ProfessionalForm';
import { ProfessionalList } from './ProfessionalList';
import { ScheduleBlockList } from './ScheduleBlockList';
import { ScheduleBlockRecord } from './ScheduleBlockRecord';
import { SlotGenerationPage } from './SlotGenerationPage';

const department = 'clinic';

export const clinicFeature: Feature = {
  sections: [
    {
      name: 'agenda',
      roles: ['clinic'],
      menu: { department, label: 'Agenda', icon: CalendarDays },
      list: AgendaPage,
    },
    {
      name: 'slots',
      parentName: 'agenda',
      roles: ['clinic'],
      list: SlotGenerationPage,
    },
    {
      name: 'appointments',
      roles: ['clinic'],
      menu: { department, label: 'Consultas', icon: CalendarSearch },
      list: AppointmentList,
    },
    {
      name: 'schedule-blocks',
      roles: ['clinic'],
      menu: { department, label: 'Bloqueios', icon: CalendarOff },
      list: ScheduleBlockList,
      show: ScheduleBlockRecord,
    },
    {
      name: 'professionals',
      roles: ['clinic'],
      menu: { department, label: 'Profissionais', icon: Stethoscope },
      list: ProfessionalList,
      create: ProfessionalCreate,
      edit: ProfessionalEdit,
    },
    {
      name: 'procedures',
      roles: ['clinic'],
      menu: { department, label: 'Procedimentos', icon: ClipboardList },
      list: ProcedureList,
      create: ProcedureCreate,
      edit: ProcedureEdit,
    },
  ],
  dashboardTiles: [
    {
      name: 'upcoming-appointments',
      roles: ['clinic'],
      component: AppointmentTiles,
    },
  ],
};
