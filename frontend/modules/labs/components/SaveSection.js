import { useRef } from 'react';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { Stack } from '../../../components/Layout';

// The warnings in `children` push a failure's message off the screen, so the page follows it.
export function SaveSection({ form, screenRef, children }) {
  const followed = useRef(null);
  function followFailure({ nativeEvent: { layout } }) {
    if (!form.failure || form.failure === followed.current) return;
    followed.current = form.failure;
    screenRef.current?.scrollTo({ y: layout.y });
  }
  return (
    <Stack gap="lg" onLayout={followFailure}>
      {children}
      <SubmitButton form={form} label="Save report" />
    </Stack>
  );
}
