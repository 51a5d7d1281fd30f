export * from './GradeBadge';
export * from './ListingConditionPanel';
export * from './SubjectCondition';
