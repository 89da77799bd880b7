import { StyleSheet, View } from 'react-native';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { SubmitButton } from '../components/form/SubmitButton';
import { TextField } from '../components/form/TextField';
import { Notice } from '../components/Notice';
import { Screen, useColumnStyle } from '../components/Screen';
import { ContentChoice } from '../modules/authoring/components/ContentChoice';
import { PatientsField } from '../modules/authoring/components/PatientsField';
import { useRecommendForm } from '../modules/authoring/hooks/useRecommendForm';
import { useGo } from '../navigation/useGo';

export function RecommendScreen({ route }) {
  const go = useGo();
  const { form, sentTo } = useRecommendForm(route.params);
  const [problem] = Object.values(form.formState.errors);
  const column = useColumnStyle();
  if (sentTo > 0) {
    const message = `Recommended to ${sentTo === 1 ? '1 patient' : `${sentTo} patients`}.`;
    return (
      <Screen>
        <EmptyState
          icon="check-circle"
          message={message}
          action={{ label: 'Done', onPress: go.back }}
        />
      </Screen>
    );
  }
  return (
    <>
      <Screen>
        <Card>
          <ContentChoice form={form} />
          <TextField
            form={form}
            name="note"
            label="Note (optional)"
            hint="Why it matters for them."
            multiline
          />
        </Card>
        {!route.params?.patientId && (
          <Card>
            <PatientsField form={form} />
          </Card>
        )}
      </Screen>
      {/* Outside the page, which may be hundreds of names long. */}
      <View style={[column, styles.bar]}>
        {problem && <Notice tone="advisory" message={problem.message} />}
        <SubmitButton form={form} icon="send" label="Send" quiet />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0 } });
