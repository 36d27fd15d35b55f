import type { ImportFailure } from '@steady-set/core/files/importResult';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useFailureText } from '../components/files/useFailureText';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Input } from '../components/ui/TextField';
import { useLayout } from '../hooks/useLayout';
import { useFilesStore, useStores } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function PasteListScreen({ navigation }: ScreenProps<'PasteList'>): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const { setPastedText, pasteFromClipboard, readPastedText } = useStores().files.getState();
  const getFailureText = useFailureText();
  const text = useFilesStore((state) => state.pastedText);
  const [failure, setFailure] = useState<ImportFailure | 'emptyClipboard' | null>(null);
  const isEmpty = text.trim() === '';
  // On a phone on its side, the keyboard leaves no room for a button under the field.
  const isButtonBesideField = isLandscape && !isTablet;

  function getErrorText(): string | undefined {
    if (!failure) return undefined;
    return failure === 'emptyClipboard' ? t('files.paste.emptyClipboard') : getFailureText(failure);
  }

  function changeText(newText: string): void {
    setPastedText(newText);
    setFailure(null);
  }

  function showPreview(): void {
    const readFailure = readPastedText();
    setFailure(readFailure);
    if (readFailure) return;
    Keyboard.dismiss();
    navigation.navigate('ImportPreview');
  }

  async function pasteAndShowPreview(): Promise<void> {
    if (await pasteFromClipboard()) showPreview();
    else setFailure('emptyClipboard');
  }

  return (
    <Screen testID="paste-list-screen">
      <Header
        title={t('files.paste.title')}
        trailing={
          !isEmpty && (
            <Button
              testID="paste-clear"
              variant="link"
              label={t('files.paste.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`w-full max-w-[760px] flex-1 gap-3 self-center px-4 py-2 ${isButtonBesideField ? 'flex-row' : ''}`}
        >
          <Field label={t('files.paste.label')} error={getErrorText()} className="flex-1">
            <Input
              multiline
              testID="paste-text"
              label={t('files.paste.label')}
              placeholder={t('files.paste.placeholder')}
              value={text}
              autoCorrect={false}
              onChangeText={changeText}
              className="flex-1"
            />
          </Field>
          <View className={isButtonBesideField ? 'w-60 pt-5' : 'w-full max-w-[420px] self-center'}>
            {isEmpty ? (
              <Button
                testID="paste-clipboard"
                icon="clipboard-outline"
                label={t('files.paste.fromClipboard')}
                onPress={() => void pasteAndShowPreview()}
              />
            ) : (
              <Button
                testID="paste-preview"
                label={t('files.paste.preview')}
                onPress={showPreview}
              />
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
