import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ignoreSecondTap } from '../../state/doubleTaps.js';
import { ImportFileStep } from './ImportFileStep.js';
import { ImportMappingStep } from './ImportMappingStep.js';
import { ImportPreviewStep } from './ImportPreviewStep.js';
import { ImportResultStep } from './ImportResultStep.js';

const PREVIOUS_STEPS = { mapping: 'file', preview: 'mapping' };

/** The steps share one route, because a parsed file is too large for navigation parameters. */
export function Import({ route }) {
  const [step, setStep] = useState('file');
  // The input of `importRows`.
  const [request, setRequest] = useState(null);
  const [result, setResult] = useState(null);
  usePreventRemove(step in PREVIOUS_STEPS, () => setStep(PREVIOUS_STEPS[step]));

  function showMapping(initialRequest) {
    setRequest(initialRequest);
    setStep('mapping');
  }

  function showPreview() {
    ignoreSecondTap();
    setStep('preview');
  }

  function showResult(importResult) {
    setResult(importResult);
    setStep('result');
  }

  if (step === 'file') {
    // The route's table describes only the first file.
    const expectedTable = result ? undefined : route.params?.table;
    return <ImportFileStep expectedTable={expectedTable} onFileRead={showMapping} />;
  }
  if (step === 'mapping') {
    return <ImportMappingStep request={request} onChange={setRequest} onContinue={showPreview} />;
  }
  if (step === 'preview') {
    return <ImportPreviewStep request={request} onChange={setRequest} onImported={showResult} />;
  }
  return <ImportResultStep result={result} onRestart={() => setStep('file')} />;
}
