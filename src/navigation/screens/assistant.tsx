import { AssistantInstructionsScreen } from '../../screens/assistant/AssistantInstructionsScreen';
import { BusinessFactsScreen } from '../../screens/assistant/BusinessFactsScreen';
import { FaqEditorScreen } from '../../screens/assistant/FaqEditorScreen';
import { HandoffKeywordsScreen } from '../../screens/assistant/HandoffKeywordsScreen';
import { MODAL_SCREEN_OPTIONS, Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type AssistantParamList = {
  /** Without faqId the editor adds an FAQ, prefilled with question and answer. */
  FaqEditor:
    { faqId?: string; suggestionId?: string; question?: string; answer?: string } | undefined;
  AssistantInstructions: undefined;
  BusinessFacts: undefined;
  HandoffKeywords: undefined;
};

export const assistantRoutes: FeatureRoutes = {
  paths: {
    FaqEditor: 'faq-editor',
    AssistantInstructions: 'assistant-instructions',
    BusinessFacts: 'business-facts',
    HandoffKeywords: 'handoff-keywords',
  },
  memberScreens: (
    <Stack.Screen name="FaqEditor" component={FaqEditorScreen} options={MODAL_SCREEN_OPTIONS} />
  ),
  ownerScreens: (
    <Stack.Group screenOptions={MODAL_SCREEN_OPTIONS}>
      <Stack.Screen name="AssistantInstructions" component={AssistantInstructionsScreen} />
      <Stack.Screen name="BusinessFacts" component={BusinessFactsScreen} />
      <Stack.Screen name="HandoffKeywords" component={HandoffKeywordsScreen} />
    </Stack.Group>
  ),
};
