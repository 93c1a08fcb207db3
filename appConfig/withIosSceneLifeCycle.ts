import { withAppDelegate, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const SCENE_MANIFEST = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneConfigurationName: 'Default Configuration',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
      },
    ],
  },
};

const SCENE_DELEGATE_SOURCE = `
class SceneDelegate: ExpoAppSceneDelegate {
  // Does not call super, which would start React Native a second time.
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    window = (UIApplication.shared.delegate as? AppDelegate)?.window
    window?.windowScene = scene as? UIWindowScene
    window?.makeKeyAndVisible()

    self.scene(scene, openURLContexts: connectionOptions.urlContexts)
    connectionOptions.userActivities.forEach { self.scene(scene, continue: $0) }
  }
}
`;

/**
 * Adopts the scene life cycle, without which iOS 27 terminates the app at launch. Expo's
 * `enableSceneSupport` starts React Native when a scene connects, and a launch for a geofence event
 * connects none. Here the app delegate still starts it, and the scene takes over its window.
 */
export const withIosSceneLifeCycle: ConfigPlugin = (config) => {
  const configWithManifest = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIApplicationSceneManifest = SCENE_MANIFEST;
    return plistConfig;
  });
  return withAppDelegate(configWithManifest, (delegateConfig) => {
    const source = delegateConfig.modResults;
    if (!source.contents.includes(SCENE_DELEGATE_SOURCE)) source.contents += SCENE_DELEGATE_SOURCE;
    return delegateConfig;
  });
};
