import {fireEvent, isHiddenFromAccessibility, screen, within} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {runAndFlush} from './clock';

export const queryTopModal = () => screen.UNSAFE_queryAllByType('Modal').at(-1) ?? null;

/** Returns queries scoped to the topmost open modal, or to the screen if there is none. */
export const getActiveLayer = () => {
  const modal = queryTopModal();
  return modal ? within(modal) : screen;
};

export const getButton = name => getActiveLayer().getByRole('button', {name});

export const queryButton = name => getActiveLayer().queryByRole('button', {name});

export const getHeading = name => getActiveLayer().getByRole('heading', {name});

export const getField = label => getActiveLayer().getByLabelText(label);

export const emitEvent = (element, eventName, ...args) =>
  runAndFlush(() => fireEvent(element, eventName, ...args));

export const pressElement = element => emitEvent(element, 'press');

export const pressControl = (role, name) => pressElement(getActiveLayer().getByRole(role, {name}));

export const pressButton = name => pressControl('button', name);

/** Replaces the text of the field with `label`, then blurs the field. */
export const fillField = async (label, text) => {
  const field = getField(label);
  await emitEvent(field, 'changeText', text);
  await emitEvent(field, 'blur');
};

/** Returns the vertical list or scroll view of the focused screen. */
export const getScrollView = () =>
  screen.root
    .findAllByType('RCTScrollView')
    .find(scrollView => !isHiddenFromAccessibility(scrollView));

export const getRefreshControl = () => getScrollView().findByType(RefreshControl);

export const pullToRefresh = () => emitEvent(getRefreshControl(), 'refresh');
