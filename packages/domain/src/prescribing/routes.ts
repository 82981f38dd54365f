import { IdParams, listOf, type Route } from '../api/index.ts';
import { HistoryAnswers, MedicalHistory } from './history.ts';
import { AnnotatedPrescription, Prescription, PrescriptionOrder } from './prescription.ts';

export const prescribingRoutes = {
  list: {
    method: 'GET',
    path: '/members/:id/prescriptions',
    summary: 'Every version of a member’s prescription, oldest first',
    topic: 'treatment',
    params: IdParams,
    reply: listOf(Prescription),
  },
  annotated: {
    method: 'GET',
    path: '/members/:id/prescriptions/annotated',
    summary: 'The same versions for the doctor, with planned steps, warnings and override reasons',
    topic: 'treatment',
    params: IdParams,
    reply: listOf(AnnotatedPrescription),
  },
  prescribe: {
    method: 'POST',
    path: '/members/:id/prescriptions',
    summary: 'Create, change, pause or end the prescription, as a new version',
    topic: 'treatment',
    params: IdParams,
    body: PrescriptionOrder,
    reply: AnnotatedPrescription,
  },
  history: {
    method: 'GET',
    path: '/members/:id/history',
    summary: 'Every version of a member’s medical history, oldest first',
    topic: 'history',
    params: IdParams,
    reply: listOf(MedicalHistory),
  },
  answerHistory: {
    method: 'PUT',
    path: '/members/:id/history',
    summary: 'Answer or update one’s own medical history',
    topic: 'history',
    params: IdParams,
    body: HistoryAnswers,
    reply: MedicalHistory,
  },
} satisfies Record<string, Route>;
