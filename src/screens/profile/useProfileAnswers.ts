import { DEFAULT_TARGETS, profileSchema } from '../../domain/records';
import { areTargetsAllowed, suggestTargets } from '../../domain/targetSuggestion';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import {
  useJournalActions,
  useProfile,
  useTargets,
  useWeights,
} from '../../store/journalHooks';
import { useSession } from '../../store/sessionHooks';
import type { ProfileAnswers } from './profileForm';

/** The stored profile with the latest weight, and the operations on such answers. */
export function useProfileAnswers() {
  const { saveProfile, saveTargets, saveWeight } = useJournalActions();
  const birthYear = useSession().account?.birthYear;
  const currentDate = useCurrentDate();
  const targets = useTargets();
  const storedAnswers: ProfileAnswers = {
    profile: useProfile(),
    weightKg: useWeights().at(-1)?.kg,
  };

  /** Writes only what differs, so an untouched form cannot undo another phone's edit. */
  async function saveAnswers({ profile, weightKg }: ProfileAnswers): Promise<void> {
    const hasProfileChanged = profileSchema
      .keyof()
      .options.some((key) => profile[key] !== storedAnswers.profile[key]);
    if (hasProfileChanged) await saveProfile(profile);
    if (!areTargetsAllowed(targets, profile)) await saveTargets(DEFAULT_TARGETS);
    if (weightKg !== undefined && weightKg !== storedAnswers.weightKg) {
      await saveWeight({ date: currentDate, kg: weightKg });
    }
  }

  return {
    storedAnswers,
    saveAnswers,
    getSuggestion: (answers: ProfileAnswers) =>
      suggestTargets({
        ...answers,
        birthYear,
        currentYear: Number(currentDate.slice(0, 4)),
      }),
  };
}
