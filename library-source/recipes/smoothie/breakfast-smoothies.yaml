- id: blueberry-oat-smoothie
  name: Blueberry Oat Smoothie
  sourceId: traditional
  tags: [Breakfast, Berry, Yogurt, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: blueberries, amount: 120, unit: g, note: Frozen }
    - { name: rolled oats, amount: 30, unit: g }
    - { name: milk, amount: 180, unit: ml }
    - { name: Greek yogurt, amount: 70, unit: g }
    - { name: brown sugar, amount: 2, unit: tsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
  steps:
    - Put a pinch of the oats and a few blueberries aside. Grind the other oats in the dry blender for 20 seconds, to a flour.
    - Stir in the milk, sugar and vanilla, freeing any flour packed under the blades, and let it thicken for 3 minutes.
    - Add the yogurt and blueberries and blend for 50 seconds.
    - Pour into a jar and top with the reserved oats and berries.
  servingTip: It thickens as it stands, so add an extra splash of milk if you are taking it to work.
  info: Oats, vanilla and brown sugar make this taste like a blueberry muffin. Quick oats are fine, but steel-cut ones stay sandy however long you blend.
  illustrationSpec:
    colors: ['#8A4FA0', '#5A2A78']
    texture: speckled
    dusting: oats
    garnishes: [blueberry]
    effects: [straw]

- id: peanut-butter-banana-smoothie
  name: Peanut Butter Banana Smoothie
  sourceId: traditional
  tags: [Breakfast, Nutty, Classic, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: peanut butter, amount: 2, unit: tbsp }
    - { name: banana, amount: 150, unit: g, note: Sliced and frozen }
    - { name: milk, amount: 240, unit: ml }
    - { name: salt, unit: to_taste, isOptional: true }
    - { name: peanuts, amount: 2, unit: tsp, note: 'Chopped, to top', isOptional: true }
  steps:
    - Put the milk and all but a slice of the banana in the blender, and drop the peanut butter in the center, where it cannot stick to the walls.
    - Blend for 45 seconds, until thick and the color of a manila envelope.
    - Taste, and add a pinch of salt if your peanut butter has none.
    - Pour into a pint glass, top with the chopped peanuts and put the banana slice on the rim.
  servingTip: Choose it on days when lunch is a long way off.
  info: With a well-ripened banana there is no call for sweetener. Natural peanut butter has the stronger roasted flavor, and the blender does the stirring that it usually needs.
  illustrationSpec:
    colors: ['#F0DAB0', '#DBB57C']
    texture: creamy
    dusting: nuts
    garnishes: [banana]
    effects: [straw]

- id: banana-bread-smoothie
  name: Banana Bread Smoothie
  sourceId: original
  tags: [Breakfast, Nutty, Spiced]
  glass: Tumbler
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: banana, amount: 130, unit: g, note: 'Overripe, peeled' }
    - { name: walnuts, amount: 15, unit: g }
    - { name: rolled oats, amount: 20, unit: g }
    - { name: milk, amount: 150, unit: ml }
    - { name: butter, amount: 1, unit: tsp }
    - { name: ground cinnamon, amount: 0.25, unit: tsp }
    - { name: ice, amount: 90, unit: g }
  steps:
    - Melt the butter in a nonstick skillet over medium heat. Split the banana lengthwise and lay it in with the walnuts.
    - Cook for 4 minutes, turning once, until the banana is deep brown in patches.
    - Slide everything onto a plate and freeze it for 12 minutes. Pick out a walnut and chop it for the top.
    - Blend the rest with the milk, oats, cinnamon and ice for 1 minute, then pour and add the chopped nut.
  servingTip: Save it for a weekend, with a mug of black coffee alongside.
  info: Banana bread tastes the way it does because the fruit is cooked, and a few minutes in butter gets you there without the oven. It is also the answer when you have only one black banana, too few for a loaf.
  illustrationSpec:
    colors: ['#E6CB9C', '#C9A066']
    texture: speckled
    dusting: nuts
    effects: [straw]

- id: pb-and-j-smoothie
  name: PB&J Smoothie
  aliases: [Peanut Butter and Jelly Smoothie]
  sourceId: traditional
  tags: [Breakfast, Nutty, Berry, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: peanut butter, amount: 1.5, unit: tbsp }
    - { name: strawberries, amount: 140, unit: g, note: Frozen }
    - { name: strawberry jam, amount: 1.5, unit: tbsp }
    - { name: milk, amount: 210, unit: ml }
    - { name: rolled oats, amount: 2, unit: tbsp }
  steps:
    - Beat the jam with a fork until it is runny, and paint half of it up the inside of a jar.
    - Blend the milk, oats and peanut butter for 20 seconds, to break down the oats.
    - Add the strawberries and the remaining jam and blend for 40 seconds.
    - Pour into the streaked jar without stirring.
  servingTip: Serve it in a nearly empty jam jar and let a child scrape the sides with the straw.
  info: The oats stand in for the bread. Berries alone are too tart to taste like the sandwich, so the jam matters; grape jelly loyalists can use that, with blueberries.
  illustrationSpec:
    colors: ['#EDBFA8', '#DD9488']
    texture: speckled
    drizzle: berry
    effects: [straw]

- id: coffee-banana-smoothie
  name: Coffee Banana Smoothie
  sourceId: traditional
  tags: [Breakfast, Creamy, Iced]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: 'Strong, chilled' }
    - { name: banana, amount: 140, unit: g, note: Sliced and frozen }
    - { name: milk, amount: 90, unit: ml }
    - { name: almond butter, amount: 2, unit: tsp }
    - { name: maple syrup, amount: 1, unit: tsp, isOptional: true }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Make sure that the coffee is fully cold, since even lukewarm coffee melts the banana into a thin soup.
    - Blend it with the milk, almond butter and banana for 40 seconds, until a tan froth rises.
    - Sweeten with the maple syrup if you take sugar in your coffee, then pour and float the beans on the froth.
  servingTip: Put the last of today's pot in the refrigerator and it will be ready for tomorrow's glass.
  info: A chocolaty medium or dark roast suits banana, while a light, fruity roast can taste sour against it. Cold brew can be used measure for measure.
  illustrationSpec:
    colors: ['#D2B088', '#A87E52']
    texture: creamy
    topping: foam
    toppingColor: '#E8D3B4'
    garnishes: [coffee-beans]
    effects: [straw]

- id: overnight-oats-smoothie
  name: Overnight Oats Smoothie
  sourceId: traditional
  tags: [Breakfast, Make ahead, Creamy, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 485
  ingredients:
    - { name: rolled oats, amount: 40, unit: g, note: Plus a few to top }
    - { name: milk, amount: 240, unit: ml }
    - { name: peaches, amount: 110, unit: g, note: Frozen slices }
    - { name: yogurt, amount: 50, unit: g }
    - { name: ground flaxseed, amount: 2, unit: tsp }
    - { name: maple syrup, amount: 1, unit: tbsp }
    - { name: salt, unit: to_taste }
  steps:
    - Before bed, shake the oats, milk, yogurt, flaxseed, maple syrup and a pinch of salt in a jar, then drop in the frozen peaches.
    - Refrigerate for 8 hours, while the oats swell and the fruit thaws into them.
    - In the morning, empty the jar into the blender and run it for 30 seconds, until it pours like thin batter.
    - Return it to the same jar and scatter a few dry oats on top.
  servingTip: Line up three jars on Sunday night; they keep until Wednesday.
  info: Soaked oats blend to a silkiness that dry ones never reach, and with nothing left frozen even a stick blender can manage it. Cherries or mango can take the place of the peaches.
  illustrationSpec:
    colors: ['#FAE6C6', '#F0CB9A']
    texture: speckled
    dusting: oats
    effects: [straw]

- id: bircher-muesli-smoothie
  name: Bircher Muesli Smoothie
  sourceId: original
  tags: [Breakfast, Fruity, Nutty, Yogurt]
  glass: Tumbler
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: apple, amount: 140, unit: g, note: 'Crisp and tart, chilled' }
    - { name: rolled oats, amount: 25, unit: g }
    - { name: hazelnuts, amount: 15, unit: g, note: Toasted and chopped }
    - { name: yogurt, amount: 100, unit: g }
    - { name: apple juice, amount: 90, unit: ml, note: Chilled }
    - { name: sweetened condensed milk, amount: 1, unit: tbsp }
    - { name: lemon juice, amount: 2, unit: tsp }
  steps:
    - Soak the oats in the apple juice and lemon juice for 15 minutes.
    - Cut a slice of the apple for the rim and grate the rest, skin on, into the oats, stirring so that it does not brown.
    - Blend with the yogurt, condensed milk and half of the hazelnuts for 30 seconds, leaving a little texture.
    - Pour and finish with the other hazelnuts and the apple slice.
  servingTip: The Swiss eat muesli for a light supper as well as for breakfast, and this works for either.
  info: Maximilian Bircher-Benner's original muesli, served at his Zurich clinic around 1900, was mostly grated apple, with only a spoonful each of oats, condensed milk and nuts. This keeps the apple in charge.
  illustrationSpec:
    colors: ['#F7EDD0', '#E6D2A0']
    texture: speckled
    dusting: nuts
    garnishes: [apple]

- id: oatmeal-raisin-smoothie
  name: Oatmeal Raisin Smoothie
  sourceId: original
  tags: [Breakfast, Spiced, Plant-based, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: rolled oats, amount: 35, unit: g }
    - { name: raisins, amount: 30, unit: g }
    - { name: oat milk, amount: 240, unit: ml, note: Cold }
    - { name: banana, amount: 80, unit: g, note: Sliced and frozen }
    - { name: molasses, amount: 0.5, unit: tsp }
    - { name: ground cinnamon, amount: 0.5, unit: tsp }
    - { name: hot water, unit: to_taste, note: For soaking }
  steps:
    - Cover the raisins with hot water and let them plump for 10 minutes.
    - Meanwhile, shake the oats in a dry pan over medium heat for 5 minutes, until a shade darker, and tip them out to cool.
    - Blend most of the oats with the oat milk, molasses, cinnamon and banana for 1 minute.
    - Drain the raisins, add them and blend for 10 seconds, so that small chewy bits are left. Pour and top with the remaining oats.
  servingTip: Keep a spoon handy for the raisins that settle at the bottom.
  info: Toasting is what makes the oats taste of cookie instead of porridge, and a dab of molasses supplies the brown sugar note. Dry raisins only wedge under the blades, so do not skip the soak.
  illustrationSpec:
    colors: ['#E3C9A2', '#C29C6C']
    texture: speckled
    dusting: oats
    effects: [straw]

- id: chocolate-banana-smoothie
  name: Chocolate Banana Smoothie
  sourceId: traditional
  tags: [Breakfast, Chocolate, Classic, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: banana, amount: 160, unit: g, note: Sliced and frozen }
    - { name: cocoa powder, amount: 1.5, unit: tbsp }
    - { name: milk, amount: 180, unit: ml }
    - { name: hot water, amount: 22.5, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: dark chocolate, unit: to_taste, note: For grating, isOptional: true }
  steps:
    - Stir the cocoa, honey and hot water in a cup until they form a glossy sauce.
    - Thin the sauce with the cold milk and pour it into the blender.
    - Add all but a slice of the banana and blend for 40 seconds, until no pale lumps surface.
    - Grate chocolate over the filled glass and put the last banana slice on the rim.
  servingTip: Children take it for a milkshake, so it is a useful card to play on a school morning.
  info: Wetting cocoa with hot water wakes up its flavor and gets rid of the dusty taste it has in cold milk. Dutch-process cocoa gives a darker, mellower drink than the natural kind.
  illustrationSpec:
    colors: ['#AE8264', '#7E5238']
    texture: creamy
    dusting: chocolate
    garnishes: [banana]
    effects: [straw]

- id: raspberry-chia-smoothie
  name: Raspberry Chia Smoothie
  sourceId: original
  tags: [Breakfast, Berry, Plant-based]
  glass: Can glass
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: raspberries, amount: 110, unit: g, note: Frozen }
    - { name: chia seeds, amount: 1.5, unit: tbsp }
    - { name: almond milk, amount: 240, unit: ml }
    - { name: banana, amount: 80, unit: g, note: Peeled }
    - { name: maple syrup, amount: 1, unit: tbsp }
  steps:
    - Sweeten the almond milk with the maple syrup, pour about a third of it into the glass and whisk in the chia seeds.
    - Refrigerate for 20 minutes, whisking again early on to break up clumps, until it is a soft pudding.
    - Blend the remaining milk with the banana and all but a couple of the raspberries for 45 seconds.
    - Pour it over the back of a spoon onto the chia, and top with the last raspberries.
  servingTip: A bubble tea straw lets you draw from both layers at once.
  info: Left whole, chia swells into tiny beads like tapioca, whereas blending it just makes a drink gluey. Always let the seeds soak, because dry ones can swell in the throat.
  illustrationSpec:
    colors: ['#EE6C90', '#E24A76', '#EFE8DC']
    isLayered: true
    texture: speckled
    garnishes: [raspberry]
    inclusions: [seeds]
    effects: [straw]

- id: granola-parfait-smoothie
  name: Granola Parfait Smoothie
  sourceId: original
  tags: [Breakfast, Yogurt, Berry, Brunch, Kid-friendly]
  glass: Tumbler
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: granola, amount: 35, unit: g }
    - { name: Greek yogurt, amount: 140, unit: g }
    - { name: strawberries, amount: 130, unit: g, note: Frozen }
    - { name: orange juice, amount: 90, unit: ml }
    - { name: honey, amount: 2, unit: tsp }
    - { name: blueberries, amount: 5, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Stir the honey through the yogurt and spoon two thirds of it into a wide glass.
    - Cover with half of the granola, pushing some against the sides where it will show.
    - Blend the remaining yogurt with the orange juice and strawberries for 45 seconds, keeping it stiff enough to hold a topping.
    - Spoon it over the granola, then heap on the rest of the granola and the blueberries.
  servingTip: Eat it with a spoon in the first few minutes, while the middle layer still crunches.
  info: This is for people who feel they have not had breakfast unless they have chewed something. Granola in big clusters resists sogginess much longer than the loose kind.
  illustrationSpec:
    colors: ['#F5919C', '#F07A88', '#CFA062', '#FBF5E8']
    isLayered: true
    texture: speckled
    dusting: oats
    garnishes: [blueberry]

- id: chai-smoothie
  name: Chai Smoothie
  sourceId: traditional
  tags: [Breakfast, Spiced, Creamy]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: chai concentrate, amount: 120, unit: ml, note: Chilled }
    - { name: banana, amount: 110, unit: g, note: Sliced and frozen }
    - { name: milk, amount: 90, unit: ml }
    - { name: cashews, amount: 20, unit: g }
    - { name: ginger, amount: 3, unit: g, note: Grated }
    - { name: ground cardamom, amount: 0.125, unit: tsp }
    - { name: cinnamon stick, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Shake the chai concentrate to raise the spices that settle in the carton.
    - Blend it with the milk, cashews, ginger and cardamom for 50 seconds, until the nuts leave no grain on a spoon.
    - Add the banana and blend for 25 seconds, then pour into a glass mug and add the cinnamon stick.
  servingTip: It suits the first days of fall, when you want the spices but it is still too warm for hot tea.
  info: Cold mutes spice, so fresh ginger and cardamom back up the bottled chai. Most concentrates are sweet enough on their own, and they are made with black tea, so expect some caffeine.
  illustrationSpec:
    colors: ['#E4C6A0', '#C69C6A']
    texture: speckled
    garnishes: [cinnamon-stick]

- id: almond-date-smoothie
  name: Almond Date Smoothie
  sourceId: traditional
  tags: [Breakfast, Nutty, Sweet]
  glass: Highball
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: almonds, amount: 30, unit: g, note: Raw }
    - { name: dates, amount: 50, unit: g, note: Pitted }
    - { name: milk, amount: 210, unit: ml, note: Cold }
    - { name: orange flower water, amount: 0.25, unit: tsp, isOptional: true }
    - { name: ice, amount: 60, unit: g }
    - { name: hot water, unit: to_taste, note: 'Just boiled, for soaking' }
  steps:
    - Cover the almonds and dates with the hot water and leave for 12 minutes.
    - Drain them, pinch the almonds out of their loosened skins, and feel inside each date for a missed pit.
    - Sliver an almond for the top. Blend the rest with the dates and half of the milk for 1 minute, to a smooth paste.
    - Add the remaining milk, the orange flower water and the ice, blend for 20 seconds and top with the slivers.
  servingTip: Drinks like this are popular in Ramadan, both before dawn and to break the fast.
  info: Dates give a caramel sweetness with no added sugar, and soft Medjools blend most easily. Starting with only part of the milk keeps the nuts down among the blades, so they grind finer.
  illustrationSpec:
    colors: ['#F0DFC2', '#D8B98C']
    texture: speckled
    dusting: nuts
    effects: [straw]

- id: mango-sticky-rice-smoothie
  name: Mango Sticky Rice Smoothie
  sourceId: original
  tags: [Tropical, Breakfast, Dessert, Plant-based]
  glass: Can glass
  servings: 2
  prepMinutes: 60
  ingredients:
    - { name: mango, amount: 360, unit: g, note: 'Very ripe, chilled' }
    - { name: rice, amount: 40, unit: g, note: 'Sticky or jasmine, uncooked' }
    - { name: coconut milk, amount: 150, unit: ml }
    - { name: water, amount: 240, unit: ml }
    - { name: sugar, amount: 2, unit: tbsp }
    - { name: salt, amount: 0.25, unit: tsp }
    - { name: ice, amount: 100, unit: g }
    - { name: sesame seeds, amount: 1, unit: tsp, note: 'Toasted, to top', isOptional: true }
  steps:
    - Simmer the rice in the water, partly covered, for 20 minutes, until it is a very soft porridge.
    - Stir in the coconut milk, sugar and salt, pour into a shallow dish and refrigerate for 30 minutes.
    - Pulse the rice to a nubbly cream and divide it between the glasses.
    - Rinse the blender. Save a slice of mango for each glass and blend the rest with the ice for 30 seconds.
    - Spoon the mango over the rice, and finish with the sesame seeds and mango slices.
  servingTip: Stir it only a little, so that some sips are sweet fruit and others salty coconut.
  info: As in the Thai dessert, the coconut layer should taste distinctly salty. If you cook the rice ahead, refrigerate it within the hour and use it by the next day.
  illustrationSpec:
    colors: ['#FFC93E', '#FDB625', '#FCF8EC']
    isLayered: true
    texture: creamy
    dusting: seeds
    garnishes: [mango]
    effects: [straw]

- id: chocolate-avocado-smoothie
  name: Chocolate Avocado Smoothie
  sourceId: traditional
  tags: [Chocolate, Creamy, Breakfast, Plant-based]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: avocado, amount: 70, unit: g, note: Just ripe }
    - { name: cocoa powder, amount: 2, unit: tbsp }
    - { name: oat milk, amount: 180, unit: ml }
    - { name: maple syrup, amount: 2, unit: tbsp }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: ice, amount: 70, unit: g }
    - { name: salt, unit: to_taste }
    - { name: raspberries, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pour in the oat milk, maple syrup and vanilla, add the cocoa, and put the avocado on top to keep the powder from flying.
    - Blend for 30 seconds, until it looks like pudding and shows no green.
    - Add the ice and a good pinch of salt and blend for 20 seconds to chill and loosen it.
    - Scrape into a tumbler and set the raspberries on top.
  servingTip: It is rich enough to divide among espresso cups and serve as dessert, with extra berries.
  info: Neither avocado nor cocoa has any sweetness, which is why this takes more syrup than most smoothies. An overripe avocado is the one thing the chocolate cannot hide.
  illustrationSpec:
    colors: ['#835A40', '#573422']
    texture: creamy
    garnishes: [raspberry]
    effects: [straw]

- id: lemon-poppy-seed-smoothie
  name: Lemon Poppy Seed Smoothie
  sourceId: original
  tags: [Breakfast, Citrus, Yogurt]
  glass: Highball
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: lemon juice, amount: 22.5, unit: ml }
    - { name: poppy seeds, amount: 1, unit: tsp }
    - { name: Greek yogurt, amount: 100, unit: g }
    - { name: banana, amount: 90, unit: g, note: Sliced and frozen }
    - { name: oat milk, amount: 120, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: lemon, unit: to_taste, note: 'For zest, and a wheel to garnish' }
  steps:
    - Grate plenty of lemon zest onto the sugar and rub them together with your fingertips until damp and yellow.
    - Blend the lemon sugar with the oat milk, yogurt, lemon juice and banana for 40 seconds.
    - Stir in the poppy seeds by hand, so that they keep their pop.
    - Pour, and cut a wheel from the unzested side of the lemon for the rim.
  servingTip: A bowl of fresh blueberries completes the bakery impression.
  info: Rubbing zest into sugar is a baker's trick that releases its oil, and it gives far more lemon flavor than extra juice would. Poppy seeds go rancid quickly, so smell an old jar before using it.
  illustrationSpec:
    colors: ['#FFF8CC', '#F9E890']
    texture: speckled
    dusting: pepper
    garnishes: [lemon-wheel]
    effects: [straw]
