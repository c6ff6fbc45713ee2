import type { HealthFact } from '@/domain/health-timeline';
import type { HabitCategory } from '@/domain/schemas';

const CLINICAL_GUIDANCE = 'General clinical guidance';

/** In ascending order of duration. Each fact is about people in general, and needs a source. */
export const HEALTH_FACTS: Record<HabitCategory, readonly HealthFact[]> = {
  nicotine: [
    { quantity: 20, unit: 'minute', source: 'WHO', text: 'Heart rate typically drops.' },
    { quantity: 12, unit: 'hour', source: 'WHO', text: 'Carbon monoxide in the blood typically falls.' },
    { quantity: 24, unit: 'hour', source: 'CDC', text: 'Nicotine has usually left the blood.' },
    {
      quantity: 2,
      unit: 'week',
      source: 'WHO',
      text: 'Circulation and lung function tend to improve over weeks 2 to 12.',
    },
    {
      quantity: 1,
      unit: 'month',
      source: 'CDC',
      text: 'Coughing and breathlessness tend to ease over months 1 to 12.',
    },
    {
      quantity: 1,
      unit: 'year',
      source: 'CDC',
      text: 'The risk of a heart attack typically drops sharply over years 1 to 2.',
    },
    {
      quantity: 3,
      unit: 'year',
      source: 'CDC',
      text: 'The added risk of coronary heart disease typically halves over years 3 to 6.',
    },
    {
      quantity: 5,
      unit: 'year',
      source: 'CDC',
      text: 'The added risk of mouth and throat cancer typically halves over years 5 to 10.',
    },
    {
      quantity: 10,
      unit: 'year',
      source: 'CDC',
      text: 'The added risk of lung cancer typically halves over years 10 to 15.',
    },
    {
      quantity: 15,
      unit: 'year',
      source: 'CDC',
      text: "The risk of coronary heart disease is typically close to a non-smoker's.",
    },
  ],
  alcohol: [
    {
      quantity: 6,
      unit: 'hour',
      source: 'NHS',
      isCaution: true,
      text: 'Withdrawal can begin within 6 to 12 hours of the last drink.',
    },
    {
      quantity: 1,
      unit: 'day',
      source: CLINICAL_GUIDANCE,
      isCaution: true,
      text: 'The risk of severe withdrawal is highest from 24 to 72 hours.',
    },
    { quantity: 1, unit: 'week', source: 'NHS', text: 'Withdrawal has usually eased after 3 to 7 days.' },
    {
      quantity: 1,
      unit: 'month',
      source: 'Mehta et al.',
      text: 'In a study of drinkers who were not dependent, blood pressure, weight and insulin resistance improved.',
    },
  ],
  cannabis: [
    {
      quantity: 1,
      unit: 'day',
      source: CLINICAL_GUIDANCE,
      isCaution: true,
      text: 'Withdrawal can begin within 24 to 48 hours.',
    },
    { quantity: 1, unit: 'week', source: CLINICAL_GUIDANCE, text: 'Symptoms have usually peaked, on days 2 to 6.' },
    { quantity: 3, unit: 'week', source: CLINICAL_GUIDANCE, text: 'Most symptoms have usually eased.' },
    {
      quantity: 4,
      unit: 'week',
      source: 'Hirvonen et al., 2012',
      text: 'In a brain-imaging study, cannabinoid receptors returned to normal levels.',
    },
    { quantity: 6, unit: 'week', source: CLINICAL_GUIDANCE, text: 'Sleep has usually settled.' },
  ],
  other: [],
};
