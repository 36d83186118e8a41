import { toMerged } from 'es-toolkit';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';

/** Rewords the react-admin messages that the console can show. */
const messages = toMerged(englishMessages, {
  ra: {
    action: { clear_array_input: 'Remove all', clear_input_value: 'Clear' },
    auth: { auth_check_error: 'Please sign in to carry on.' },
    message: {
      clear_array_input: 'Remove everything in this list?',
      invalid_form: 'Not saved yet. Please look at the marked fields.',
    },
    navigation: {
      page_rows_per_page: 'Show',
      page_range_info: '%{offsetBegin}–%{offsetEnd} of %{total}',
    },
    notification: {
      created: 'Saved.',
      updated: 'Saved.',
      deleted: 'Deleted.',
      item_doesnt_exist: 'We could not find that. It may have been deleted.',
      http_error: 'We could not reach the server. Please try again.',
      data_provider_error: 'Something went wrong. Please try again.',
      logged_out: 'Please sign in again.',
      not_authorized: 'Only an owner can do this.',
    },
    sort: { sort_by: 'Sort by %{field_lower_first}' },
  },
});

// `allowMissing` lets labels be plain English in place of message keys.
export const i18nProvider = polyglotI18nProvider(() => messages, 'en', [], { allowMissing: true });
