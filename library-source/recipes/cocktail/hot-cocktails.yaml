- id: hot-toddy
  name: Hot Toddy
  aliases: [Hot Whiskey]
  sourceId: traditional
  tags: [Hot, Classic, Winter, Citrus]
  glass: Glass mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: whiskey, amount: 45, unit: ml }
    - { name: honey, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: hot water, amount: 150, unit: ml, note: 'Just boiled, plus more to warm the mug' }
    - { name: lemon, amount: 1, unit: slice, note: To garnish, isOptional: true }
    - { name: cloves, amount: 3, unit: piece, isOptional: true }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Fill a heatproof mug from the kettle and let it warm for 1 minute while you push the cloves into the lemon slice.
    - Empty the mug, put in the honey and the measured hot water and stir until the honey has melted.
    - Add the whiskey and lemon juice, then the studded lemon and the cinnamon stick.
    - Let it stand for 2 minutes, so that the spices open up and the first sharp fumes pass.
  servingTip: Wrap both hands around it after a cold, wet walk.
  info: Irish whiskey makes a soft toddy, bourbon a sweeter one and Scotch a smoky one. Heat exaggerates sourness, which is why it takes less lemon than a cold drink would. Weak black tea can replace the water.
  illustrationSpec:
    colors: ['#F6D27C', '#E2A03C']
    texture: cloudy
    garnishes: [lemon-wheel, cinnamon-stick]
    effects: [steam]

- id: hot-buttered-rum
  name: Hot Buttered Rum
  sourceId: traditional
  tags: [Hot, Classic, Spiced, Winter, Holiday]
  glass: Glass mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: dark rum, amount: 60, unit: ml }
    - { name: butter, amount: 2, unit: tsp, note: 'Salted, softened' }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
    - { name: hot water, amount: 150, unit: ml, note: Just boiled }
    - { name: cinnamon stick, amount: 1, unit: piece, note: For stirring, isOptional: true }
  steps:
    - Mash the butter, brown sugar, ground cinnamon, vanilla and a little nutmeg to a paste in the bottom of a warm mug.
    - Add a splash of the hot water and beat with a fork for 20 seconds, until it looks like thin caramel sauce.
    - Pour in the rum and the rest of the water, still beating, so that a fine foam forms instead of an oily film.
    - Stand the cinnamon stick in the mug and use it to stir between sips.
  servingTip: Drink it piping hot after shoveling snow, because the butter separates as it cools.
  info: Americans have been putting butter in hot rum since colonial times, and the result tastes like butterscotch. For a whole season of them, make a large batch of the spiced butter and keep it in the freezer.
  illustrationSpec:
    colors: ['#CE9048', '#9C5A24']
    texture: cloudy
    topping: foam
    toppingColor: '#F3D9A0'
    dusting: nutmeg
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: tom-and-jerry
  name: Tom and Jerry
  sourceId: traditional
  tags: [Hot, Holiday, Creamy, Spiced, Classic]
  glass: Mug
  servings: 4
  prepMinutes: 15
  ingredients:
    - { name: dark rum, amount: 120, unit: ml }
    - { name: brandy, amount: 90, unit: ml }
    - { name: eggs, amount: 100, unit: g, note: 'Pasteurized, separated' }
    - { name: milk, amount: 540, unit: ml, note: Whole }
    - { name: sugar, amount: 80, unit: g }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
  steps:
    - Whip the egg whites until foamy, rain in half of the sugar and keep whipping for about 3 minutes, to stiff, glossy peaks.
    - In another bowl, beat the yolks with the remaining sugar, the vanilla and the cinnamon for 2 minutes, until pale and thick.
    - Fold the whites into the yolks to make a fluffy batter.
    - Heat the milk to 75°C (170°F), when it steams and small bubbles ring the pan.
    - Share the batter among warmed mugs and stir the rum and brandy into it.
    - Pour in the hot milk gradually, stirring so that the egg does not scramble, and grate nutmeg over the foam that rises.
  servingTip: Give everyone a spoon for the foam, and set out a tin of Christmas cookies.
  info: This hot, airy relative of eggnog dates from the 1800s, long before the cartoon, and lives on in Wisconsin and Minnesota. The milk warms the eggs without fully cooking them, which is the reason for buying pasteurized ones.
  illustrationSpec:
    colors: ['#F5E2BC', '#E2C08A']
    texture: creamy
    topping: foam
    toppingColor: '#FEF5DC'
    dusting: nutmeg
    effects: [steam]

- id: hot-grog
  name: Hot Grog
  aliases: [Grog]
  sourceId: traditional
  tags: [Hot, Classic, Winter]
  glass: Tea glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: dark rum, amount: 45, unit: ml, note: Jamaican if possible }
    - { name: hot water, amount: 120, unit: ml, note: Just boiled }
    - { name: sugar, amount: 2, unit: tsp, note: White or brown }
    - { name: lemon, amount: 1, unit: piece, note: 'Wedge, to squeeze', isOptional: true }
  steps:
    - Put the sugar in a heatproof glass, pour the hot water over it and stir until the water is clear again.
    - Wait 1 minute for it to drop to about 80°C (175°F), then add the rum.
    - Squeeze in the lemon wedge a little at a time, tasting as you go, and leave it on the rim.
  servingTip: On Germany's North Sea coast it follows a windy walk on the dike, with the stirrer left in the glass.
  info: Grog began as the watered rum ration that Admiral Edward Vernon ordered for British sailors in 1740. The hot version has no spice or honey to lean on, so it needs a dark, full-flavored rum.
  illustrationSpec:
    colors: ['#DE9A48', '#B0601F']
    texture: clear
    garnishes: [lemon-wedge]
    effects: [steam]

- id: canelazo
  name: Canelazo
  sourceId: traditional
  tags: [Hot, Regional, Spiced, Winter]
  glass: Small glass
  servings: 6
  prepMinutes: 30
  ingredients:
    - { name: aguardiente, amount: 180, unit: ml }
    - { name: cinnamon sticks, amount: 4, unit: piece, note: Plus more to garnish }
    - { name: panela, amount: 90, unit: g, note: 'Chopped, or use brown sugar' }
    - { name: water, amount: 720, unit: ml }
    - { name: orange juice, amount: 90, unit: ml }
    - { name: lime juice, amount: 22.5, unit: ml }
    - { name: cloves, amount: 3, unit: piece, isOptional: true }
  steps:
    - Bring the water, panela, cinnamon and cloves to a boil, stirring until the panela has melted.
    - Partly cover the pan and simmer for 20 minutes, until the liquid is a deep reddish brown.
    - Add the orange juice and lime juice and heat for 1 minute more.
    - Turn off the burner and move the pan away from it before stirring in the aguardiente, whose fumes can catch fire.
    - Strain into small heatproof glasses and put a cinnamon stick in each.
  servingTip: Take it outdoors in a thermos on a cold night, with cheese empanadas.
  info: Canela is Spanish for cinnamon, and this warms street festivals in the highlands of Ecuador and Colombia. In Quito it is often made with tart naranjilla juice, which the orange and lime stand in for here.
  illustrationSpec:
    colors: ['#E09A4A', '#B25E26']
    texture: cloudy
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: bombardino
  name: Bombardino
  sourceId: traditional
  tags: [Hot, Creamy, Regional, Winter, Dessert]
  glass: Small glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: advocaat, amount: 60, unit: ml, note: Or an Italian egg liqueur }
    - { name: brandy, amount: 30, unit: ml }
    - { name: whipped cream, amount: 20, unit: g }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Whisk the advocaat and brandy together in a small pan, away from the flame.
    - Warm over low heat for about 2 minutes, whisking all the time, to 60°C (140°F). Much hotter and the egg in the liqueur will curdle.
    - Pour into a small heatproof glass, pile on the whipped cream and dust with cocoa.
  servingTip: Serve it with a teaspoon once the skis are off for the day.
  info: Mountain huts across the Italian Alps sell this bright yellow drink, which tastes like warm zabaglione. Everything under the cream is liquor, so stir in a splash of hot milk if you find it too strong.
  illustrationSpec:
    colors: ['#FDDC6C', '#F5B935']
    texture: creamy
    topping: whipped-cream
    dusting: cocoa
    effects: [steam]

- id: jagertee
  name: Jagertee
  aliases: [Jagatee, Hunter's Tea]
  sourceId: traditional
  tags: [Hot, Regional, Spiced, Winter]
  glass: Glass mug
  servings: 4
  prepMinutes: 18
  ingredients:
    - { name: dark rum, amount: 120, unit: ml }
    - { name: black tea, amount: 1, unit: tbsp }
    - { name: red wine, amount: 240, unit: ml }
    - { name: water, amount: 420, unit: ml }
    - { name: orange juice, amount: 120, unit: ml }
    - { name: sugar, amount: 50, unit: g }
    - { name: cinnamon stick, amount: 1, unit: piece }
    - { name: cloves, amount: 4, unit: piece }
    - { name: orange, amount: 4, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Bring the water to a boil with the cinnamon and cloves, take it off the heat and steep the tea in it for 4 minutes.
    - Strain, then return the liquid and the cinnamon stick to the pan with the wine, orange juice and sugar.
    - Warm over low heat for 5 minutes, to about 70°C (160°F), without letting it bubble.
    - Stir in the rum away from the stove, ladle into mugs and add an orange slice to each.
  servingTip: It belongs at the end of a day of sledding, with apple strudel or a plate of Kaiserschmarrn.
  info: Black tea gives Austria's hunter's drink a brisker, more tannic edge than mulled wine. Huts there use Inländer rum, which is scented with vanilla and butterscotch, and often add fruit schnapps. If yours is the 80% kind, use half as much.
  illustrationSpec:
    colors: ['#B4482E', '#76201E']
    texture: cloudy
    garnishes: [orange-wheel]
    effects: [steam]

- id: tamagozake
  name: Tamagozake
  aliases: [Egg Sake]
  sourceId: traditional
  tags: [Hot, Regional, Creamy, Winter]
  glass: Teacup
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: sake, amount: 150, unit: ml }
    - { name: egg, amount: 50, unit: g, note: Room temperature }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: ginger, amount: 0.25, unit: tsp, note: Finely grated, isOptional: true }
  steps:
    - Beat the egg and sugar until no streaks of white remain, then pass them through a sieve into a heatproof bowl.
    - Warm the sake in a small pan to 50°C (120°F), when it first smells fragrant.
    - Whisk it into the egg in a very thin stream.
    - Set the bowl over a gently steaming pan and stir for about 4 minutes, until it reaches 71°C (160°F) and is as thick as light cream.
    - Pour into a cup at once, before it can set, and stir in the ginger.
  servingTip: Sip it under a blanket, last thing on a winter night.
  info: Japan's homemade egg sake is mild and sweet, like a thin custard with the scent of rice. An everyday bottle is right for it. Without a thermometer the egg may stay undercooked, so use a pasteurized one.
  illustrationSpec:
    colors: ['#FDF0B8', '#F8DC82']
    texture: creamy
    effects: [steam]

- id: irish-coffee
  name: Irish Coffee
  sourceId: iba
  tags: [Hot, Classic, After dinner, Creamy]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: Irish whiskey, amount: 50, unit: ml }
    - { name: coffee, amount: 120, unit: ml, note: Hot and freshly brewed }
    - { name: heavy cream, amount: 50, unit: ml, note: Cold }
    - { name: sugar, amount: 1, unit: tsp, note: Brown is traditional }
  steps:
    - Whisk the cream for about 45 seconds, until it leaves a faint trail but still pours.
    - Warm a stemmed heatproof glass under the hot tap, add the coffee and sugar and stir until every grain has dissolved.
    - Stir in the whiskey and wait for the surface to go still.
    - Slide the cream over the back of a warm spoon held just above the coffee, so that it settles in a clean white collar.
  servingTip: Offer no spoon or straw, since the pleasure lies in drinking hot coffee through cold cream.
  info: Chef Joe Sheridan made it for chilled flying boat passengers at Foynes, Ireland, in the 1940s, and San Francisco's Buena Vista Cafe spread it across America. Keep the sugar even if you take your coffee without, because it helps the cream float.
  illustrationSpec:
    colors: ['#4E2A16', '#2A140A']
    texture: clear
    topping: cream
    toppingColor: '#FDF7E8'
    effects: [steam]
