import { findFirstAidGuide, FIRST_AID_GUIDES } from './library';
import type { FirstAidGuide, FirstAidStep } from './schemas';

const MAX_STEP_WORD_COUNT = 30;
const MAX_SYMPTOM_COUNT = 5;
const MAX_SUMMARY_LENGTH = 40;

const ALL_STEPS = FIRST_AID_GUIDES.flatMap((guide) => guide.steps);
const ALL_TIMERS = ALL_STEPS.flatMap((step) => step.timer ?? []);

function getGuide(guideId: string): FirstAidGuide {
  const guide = findFirstAidGuide(guideId);
  if (!guide) throw new Error(`Unknown first aid guideId "${guideId}"`);
  return guide;
}

function listGuideIds(predicate: (guide: FirstAidGuide) => boolean): string[] {
  return FIRST_AID_GUIDES.filter(predicate).map((guide) => guide.id);
}

function findStepIndex(guideId: string, predicate: (step: FirstAidStep) => boolean): number {
  const stepIndex = getGuide(guideId).steps.findIndex(predicate);
  if (stepIndex === -1) throw new Error(`No step of guide "${guideId}" matches the predicate`);
  return stepIndex;
}

function countWords(text: string): number {
  return text.split(' ').length;
}

/** Joins every text of the guide that a reader could take as something to do. */
function joinAdviceText(guide: FirstAidGuide): string {
  return [
    guide.summary,
    ...guide.steps.flatMap((step) => [step.text, step.timer?.alert?.message ?? '']),
    ...guide.getHelpIf,
    guide.farFromHelp.advice,
    ...guide.farFromHelp.monitor,
  ].join('\n');
}

describe('text', () => {
  test('limits a step to 30 words', () => {
    expect(ALL_STEPS.filter((step) => countWords(step.text) > MAX_STEP_WORD_COUNT)).toEqual([]);
  });

  test('limits a summary to 40 characters', () => {
    expect(listGuideIds((guide) => guide.summary.length > MAX_SUMMARY_LENGTH)).toEqual([]);
  });

  test('limits a guide to 5 symptoms', () => {
    expect(listGuideIds((guide) => guide.symptoms.length > MAX_SYMPTOM_COUNT)).toEqual([]);
  });

  test('writes each prohibition as a sentence that starts with "Do not" or "Never"', () => {
    const prohibitions = FIRST_AID_GUIDES.flatMap((guide) => guide.avoid);

    expect(prohibitions.filter((text) => !/^(Do not|Never) .+\.$/.test(text))).toEqual([]);
  });

  test.each(['symptoms', 'avoid', 'getHelpIf'] as const)('fills %s in every guide', (field) => {
    expect(listGuideIds((guide) => guide[field].length === 0)).toEqual([]);
  });

  test('names no regional emergency number', () => {
    expect(listGuideIds((guide) => /\b(911|999|112)\b/.test(joinAdviceText(guide)))).toEqual([]);
  });
});

describe('urgency', () => {
  test('lists adult CPR, heavy bleeding and choking first', () => {
    const firstGuideIds = FIRST_AID_GUIDES.slice(0, 3).map((guide) => guide.id);

    expect(firstGuideIds).toEqual(['fa-cpr-adult', 'fa-bleeding', 'fa-choking']);
  });

  test('assigns each order once within a severity', () => {
    const sortKeys = FIRST_AID_GUIDES.map((guide) => `${guide.severity} ${guide.order}`);

    expect(new Set(sortKeys).size).toBe(sortKeys.length);
  });

  test('has a call step in every critical guide', () => {
    const guideIds = listGuideIds(
      (guide) => guide.severity === 'critical' && !guide.steps.some((step) => step.callsEmergency),
    );

    expect(guideIds).toEqual([]);
  });

  test('sets callsEmergency on exactly the steps that say to call emergency services', () => {
    const stepsWithCallText = ALL_STEPS.filter((step) =>
      /call emergency services/i.test(step.text),
    );

    expect(ALL_STEPS.filter((step) => step.callsEmergency)).toEqual(stepsWithCallText);
  });
});

describe('conditional actions', () => {
  // The first sentence is displayed in bold, so a reader may act on it alone.
  test.each([
    { guideId: 'fa-bleeding', action: /^Pack/, condition: /only in the groin/ },
    { guideId: 'fa-unresponsive', action: /^Roll/, condition: /unless the neck/ },
    { guideId: 'fa-head-injury', action: /^Press/, condition: /unless the skull/ },
    { guideId: 'fa-abdominal-wound', action: /^Press/, condition: /never on an object/ },
    { guideId: 'fa-low-blood-sugar', action: /^Give .+ of sugar/, condition: /can swallow/ },
    { guideId: 'fa-frostbite', action: /^Thaw/, condition: /cannot refreeze/ },
    { guideId: 'fa-tick-bite', action: /^Grip/, condition: /except in Australia/ },
  ])('states $condition in the first sentence in $guideId', ({ guideId, action, condition }) => {
    const step = getGuide(guideId).steps.find(({ text }) => action.test(text));

    expect(step?.text.split('. ')[0]).toMatch(condition);
  });

  test('lists the aspirin contraindications in the step that gives the dose', () => {
    const step = getGuide('fa-heart-attack').steps.find(({ text }) => text.includes(' mg '));

    expect(step?.text).toMatch(/allergy.+bleeding.+stroke/);
  });
});

describe('metronome', () => {
  test('offers one metronome in each resuscitation guide, with its default mode', () => {
    const modes = FIRST_AID_GUIDES.flatMap((guide) =>
      guide.steps.flatMap((step) => (step.metronome ? `${guide.id} ${step.metronome}` : [])),
    );

    expect(modes.sort()).toEqual([
      'fa-avalanche cycles',
      'fa-cpr-adult continuous',
      'fa-cpr-child cycles',
      'fa-cpr-infant cycles',
      'fa-drowning cycles',
      'fa-lightning cycles',
      'fa-opioid-overdose cycles',
    ]);
  });

  test('records cprStarted on every metronome step', () => {
    expect(ALL_STEPS.filter((step) => step.metronome && step.careEvent !== 'cprStarted')).toEqual(
      [],
    );
  });

  test('reaches adult compressions within 3 steps', () => {
    expect(findStepIndex('fa-cpr-adult', (step) => step.metronome !== undefined)).toBeLessThan(3);
  });

  test.each(['fa-cpr-child', 'fa-cpr-infant', 'fa-drowning', 'fa-avalanche'])(
    'gives 5 breaths directly before compressions in %s',
    (guideId) => {
      const compressionIndex = findStepIndex(guideId, (step) => step.metronome !== undefined);

      expect(getGuide(guideId).steps[compressionIndex - 1]?.text).toMatch(/^Give 5 \w+ breaths/);
    },
  );
});

describe('timers', () => {
  test.each([
    { guideId: 'fa-burns', direction: 'down', afterMinutes: 20 },
    { guideId: 'fa-anaphylaxis', direction: 'down', afterMinutes: 5 },
    { guideId: 'fa-seizure', direction: 'up', afterMinutes: 5 },
    { guideId: 'fa-nosebleed', direction: 'down', afterMinutes: 15 },
    { guideId: 'fa-heat-stroke', direction: 'down', afterMinutes: 15 },
    { guideId: 'fa-asthma', direction: 'down', afterMinutes: 10 },
  ])(
    'counts $direction and alerts after $afterMinutes minutes in $guideId',
    ({ guideId, direction, afterMinutes }) => {
      const timer = getGuide(guideId).steps.find((step) => step.timer)?.timer;

      expect(timer).toMatchObject({ direction, alert: { afterMinutes } });
    },
  );

  test('has an alert on every countdown', () => {
    expect(ALL_TIMERS.filter((timer) => timer.direction === 'down' && !timer.alert)).toEqual([]);
  });

  test('defines a shared timer id identically on every step', () => {
    const timersById = new Map(ALL_TIMERS.map((timer) => [timer.id, timer]));

    expect(ALL_TIMERS.map((timer) => timersById.get(timer.id))).toEqual(ALL_TIMERS);
  });

  test('starts the adrenaline timer from the recorded dose', () => {
    const step = getGuide('fa-anaphylaxis').steps.find(({ timer }) => timer);

    expect(step?.careEvent).toBe('adrenalineGiven');
  });

  test.each(['fa-bleeding', 'fa-amputation'])(
    'counts tourniquet time up without an alert in %s',
    (guideId) => {
      const { steps } = getGuide(guideId);

      const step = steps.find(({ careEvent }) => careEvent === 'tourniquetApplied');

      expect(step?.timer).toMatchObject({ direction: 'up', alert: null });
    },
  );
});

describe('outdated advice', () => {
  describe.each([
    { guideId: 'fa-snakebite', pattern: /\bcut/i },
    { guideId: 'fa-snakebite', pattern: /suck|suction/i },
    { guideId: 'fa-snakebite', pattern: /tourniquet/i },
    { guideId: 'fa-cpr-adult', pattern: /pulse/i },
    { guideId: 'fa-cpr-infant', pattern: /two fingers/i },
    { guideId: 'fa-choking-infant', pattern: /abdominal thrust/i },
    { guideId: 'fa-bleeding', pattern: /pressure point/i },
    { guideId: 'fa-bleeding', pattern: /loosen/i },
    { guideId: 'fa-chest-wound', pattern: /\b(seal|tape)/i },
    { guideId: 'fa-spine-injury', pattern: /collar/i },
    { guideId: 'fa-seizure', pattern: /in their mouth/i },
    { guideId: 'fa-hypothermia', pattern: /alcohol/i },
    { guideId: 'fa-frostbite', pattern: /\brub/i },
    { guideId: 'fa-burns', pattern: /\b(ice|butter)\b/i },
    { guideId: 'fa-poisoning', pattern: /make them vomit/i },
    { guideId: 'fa-jellyfish-sting', pattern: /urine/i },
    { guideId: 'fa-nosebleed', pattern: /head back/i },
    { guideId: 'fa-tick-bite', pattern: /\bburn|petroleum jelly/i },
  ])('$pattern in $guideId', ({ guideId, pattern }) => {
    test('is prohibited', () => {
      expect(getGuide(guideId).avoid).toContainEqual(expect.stringMatching(pattern));
    });

    test('is absent from the advice', () => {
      expect(joinAdviceText(getGuide(guideId))).not.toMatch(pattern);
    });
  });

  test('gives back blows before abdominal thrusts', () => {
    const backBlowIndex = findStepIndex('fa-choking', ({ text }) => text.includes('back blows'));
    const thrustIndex = findStepIndex('fa-choking', ({ text }) => text.includes('thrusts'));

    expect(backBlowIndex).toBeLessThan(thrustIndex);
  });

  test('calls before the breathing check in adult CPR', () => {
    const callIndex = findStepIndex('fa-cpr-adult', (step) => step.callsEmergency === true);
    const checkIndex = findStepIndex('fa-cpr-adult', ({ text }) =>
      text.includes('Check breathing'),
    );

    expect(callIndex).toBeLessThan(checkIndex);
  });

  test('recognizes heat stroke in a person who is sweating', () => {
    expect(joinAdviceText(getGuide('fa-heat-stroke'))).toMatch(/whether or not they are sweating/);
  });

  test('limits vinegar to box jellyfish stings', () => {
    const { steps } = getGuide('fa-jellyfish-sting');

    const vinegarTexts = steps.map((step) => step.text).filter((text) => text.includes('vinegar'));

    expect(vinegarTexts).toEqual([expect.stringContaining('box jellyfish')]);
  });

  test('says that a casualty is safe to touch only in the lightning guide', () => {
    const guideIds = listGuideIds((guide) => joinAdviceText(guide).includes('safe to touch'));

    expect(guideIds).toEqual(['fa-lightning']);
  });

  test('gives no adrenaline dose in milligrams', () => {
    expect(joinAdviceText(getGuide('fa-anaphylaxis'))).not.toMatch(/\bmg\b|milligram/);
  });
});
