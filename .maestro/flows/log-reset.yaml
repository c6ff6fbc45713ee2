appId: com.daymark.app.dev
name: A tagged reset appears in Triggers
---
- runFlow: ../subflows/start-with-habit.yaml
- tapOn: 'Log reset'
- tapOn: 'Stress'
- scrollUntilVisible:
    element: 'Log reset'
- tapOn: 'Log reset'
- assertVisible: 'Every hour counts.'
- scrollUntilVisible:
    element: 'Triggers.*'
    centerElement: true
- tapOn: 'Triggers.*'
- assertVisible: 'Stress ×1'
