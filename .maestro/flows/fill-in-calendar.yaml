appId: com.daymark.app.dev
name: A day before the start is marked clean
---
- runFlow: ../subflows/start-with-habit.yaml
- scrollUntilVisible:
    element: 'Calendar'
- tapOn: 'Calendar'
- tapOn: '.*, today, In progress'
- tapOn: 'Previous day'
- tapOn: 'Mark clean'
- assertVisible: 'Move my start date here'
