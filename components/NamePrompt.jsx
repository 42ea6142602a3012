import { useState } from 'react';
import { parseName } from '../utils/rangeInput';
import Field from './Field';
import Prompt from './Prompt';
import Text from './Text';

/** Asks for a range's name. `onSave` resolves to a message when it fails, and the dialog then stays open. */
export default function NamePrompt({ title, initialName = '', onSave, onClose }) {
    const [typed, setTyped] = useState(initialName);
    const [failure, setFailure] = useState(null);
    const [isSaving, setIsSaving] = useState(false);
    const { name, error } = parseName(typed);
    const disabled = Boolean(error) || isSaving;
    const message = typed === '' ? null : (error ?? failure);

    async function save() {
        if (disabled) return;
        setIsSaving(true);
        const problem = await onSave(name);
        setIsSaving(false);
        if (problem) setFailure(problem);
        else onClose();
    }

    return (
        <Prompt title={title} confirm="Save" disabled={disabled} onConfirm={save} onCancel={onClose}>
            <Field
                label="Name"
                testID="range-name"
                autoFocus
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={save}
                isWrong={Boolean(message)}
            />
            <Text kind="note" tone={message ? 'down' : 'quiet'} aria-live="polite">
                {message ?? '1 to 40 characters'}
            </Text>
        </Prompt>
    );
}
