import { jest } from '@jest/globals';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { IosAuthorizationStatus } from 'expo-notifications/build/NotificationPermissions.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const requestsById = new Map();

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationCategoryAsync = jest.fn(async () => null);
export const getPermissionsAsync = async () => GRANTED;
export const requestPermissionsAsync = async () => GRANTED;
export const getAllScheduledNotificationsAsync = async () => [...requestsById.values()];
export const scheduleNotificationAsync = async (request) => requestsById.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) => requestsById.delete(identifier);
export const getPresentedNotificationsAsync = async () => [];
export const dismissNotificationAsync = async () => {};
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
