/** What the user chose for each Android widget. iOS keeps such choices itself. */
import * as z from 'zod/mini';
import { oncePer } from '../oncePer';
import type { DataServices, Services } from '../services';
import { boardSchema } from '../settings';
import { UserData, validItems } from '../storage/userData';

/** Null follows the app: its active place, or the readings in its settings. */
const choiceSchema = z.object({
  widgetId: z.number(),
  placeId: z.catch(z.nullable(z.string()), null),
  readings: z.catch(z.nullable(boardSchema), null),
});

export type WidgetChoice = z.infer<typeof choiceSchema>;

export interface WidgetSetupProps {
  services: Services;
  widgetId: number;
  hasReadings: boolean;
  onSave(choice: WidgetChoice): Promise<void>;
  onCancel(): void;
}

export const choicesOf = oncePer(
  ({ store }: DataServices) =>
    new UserData<WidgetChoice[]>(store, {
      name: 'widgetChoices',
      version: 1,
      read: (stored) => validItems(choiceSchema, stored),
    }),
);

export async function readChoice(services: DataServices, widgetId: number): Promise<WidgetChoice> {
  const choices = await choicesOf(services).load();
  const own = choices.find((choice) => choice.widgetId === widgetId);
  return own ?? { widgetId, placeId: null, readings: null };
}

const without = (choices: WidgetChoice[], widgetId: number) =>
  choices.filter((choice) => choice.widgetId !== widgetId);

/** Rejects if the store refuses it. */
export async function saveChoice(services: DataServices, choice: WidgetChoice): Promise<void> {
  const stored = choicesOf(services);
  await stored.update((choices) => [...without(choices, choice.widgetId), choice]);
  if (stored.isUnsaved.get()) throw new Error('The choice could not be stored');
}

export const forgetChoice = (services: DataServices, widgetId: number) =>
  choicesOf(services).update((choices) => without(choices, widgetId));
