import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import AppText from '../AppText';
import Button from '../Button';
import Divider from '../Divider';
import Input from '../fields/Input';
import AppDialog from './AppDialog';
import OptionRow from './OptionRow';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function filterOptions(options, query) {
    const searchText = query.trim().toLowerCase();
    return options.filter(({ label, description = '' }) =>
        `${label} ${description}`.toLowerCase().includes(searchText),
    );
}

/** Picks one of `options`, each `{value, label, description?, leading?}`. Long lists get a search. */
function OptionDialog({ title, options, value, onSelect, onDismiss }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
                // Uncontrolled, because a Portal passes `value` on one commit late, which moves the caret.
                <Input
                    aria-label={t('common.search')}
                    placeholder={t('common.search')}
                    autoCorrect={false}
                    onChangeText={setQuery}
                />
            )}
            <FlatList
                role="radiogroup"
                aria-label={title}
                data={filterOptions(options, query)}
                keyExtractor={(option) => String(option.value)}
                keyboardShouldPersistTaps="handled"
                initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={
                    <AppText color="textSecondary">{t('common.noMatches')}</AppText>
                }
                renderItem={({ item: option }) => (
                    <OptionRow
                        isSelected={option.value === value}
                        leading={option.leading}
                        title={option.label}
                        subtitle={option.description}
                        onPress={() => onSelect(option.value)}
                    />
                )}
            />
            <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        </AppDialog>
    );
}

export default OptionDialog;
