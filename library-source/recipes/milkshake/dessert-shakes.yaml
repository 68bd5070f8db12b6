- id: chocolate-hazelnut-milkshake
  name: Chocolate Hazelnut Milkshake
  aliases: [Nutella Milkshake]
  sourceId: traditional
  tags: [Dessert, Chocolate, Nutty, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: chocolate hazelnut spread, amount: 55, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 135, unit: ml }
    - { name: hazelnuts, amount: 15, unit: g, note: Toasted and chopped }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Swipe a little of the spread up the inside of a jar with the back of a spoon.
    - Blend the milk with half of the hazelnuts for 30 seconds, then add the remaining spread and blend until it dissolves.
    - Add the ice cream and give it 10 seconds more.
    - Pour, and top with whipped cream and the other half of the nuts.
  servingTip: Serve it with fresh strawberries, and use them to wipe the spread off the glass.
  info: The spread is mostly sugar and oil, so a few real toasted hazelnuts do a great deal for the flavor. To use up the end of a jar, warm the milk slightly, shake it inside and chill it again.
  illustrationSpec:
    colors: ['#BC9270', '#8E5F3E']
    texture: creamy
    topping: whipped-cream
    dusting: nuts
    drizzle: chocolate
    effects: [straw]

- id: peanut-butter-cup-milkshake
  name: Peanut Butter Cup Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Nutty, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: peanut butter cups, amount: 45, unit: g }
    - { name: chocolate ice cream, amount: 230, unit: g }
    - { name: peanut butter, amount: 1.5, unit: tbsp }
    - { name: milk, amount: 135, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Peel the papers off the peanut butter cups and freeze them for 15 minutes, so that they chop cleanly instead of smearing.
    - Blend the milk and peanut butter until smooth, then add the ice cream and blend for 15 seconds.
    - Chop the cups and pulse in two thirds of them.
    - Pour, add the whipped cream and press the remaining pieces into it.
  servingTip: Keep it in mind for the first week of November, when the Halloween bowl needs emptying.
  info: The candy alone holds too little peanut to flavor a whole shake, hence the extra spoonful. This is among the richest shakes there is, and half a glass satisfies most people.
  illustrationSpec:
    colors: ['#B0825A', '#7E5032']
    texture: speckled
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: brownie-milkshake
  name: Brownie Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 9
  ingredients:
    - { name: brownie, amount: 75, unit: g, note: Fudgy }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 135, unit: ml }
    - { name: cocoa powder, amount: 2, unit: tsp }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: hot fudge sauce, amount: 1, unit: tbsp, note: To drizzle, isOptional: true }
  steps:
    - Crumble two thirds of the brownie into the blender, add the milk and cocoa, and let it soak for 5 minutes.
    - Blend for 20 seconds, until it looks like batter, then pulse in the ice cream.
    - Cube the remaining brownie and warm it with the fudge sauce in the microwave for 10 seconds.
    - Pour the shake, add the whipped cream and tumble the warm cubes and sauce over it.
  servingTip: Start on the top with a fork while it is still warm.
  info: Day-old brownies are ideal, with the dry edges going into the milk and the soft middle on top. Choose ones without nuts if you want to use a straw.
  illustrationSpec:
    colors: ['#8C6046', '#573220']
    texture: speckled
    topping: whipped-cream
    dusting: chocolate
    drizzle: chocolate
    effects: [straw]

- id: smores-milkshake
  name: S'mores Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Summer, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 14
  ingredients:
    - { name: marshmallows, amount: 45, unit: g }
    - { name: graham crackers, amount: 20, unit: g, note: Crushed }
    - { name: chocolate syrup, amount: 1.5, unit: tbsp }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 120, unit: ml }
  steps:
    - Broil the marshmallows on foil for about 1 minute a side, until very dark. Do not look away, as they can catch fire.
    - While they cool for 5 minutes, dip the rim of a jar in the syrup and then the cracker crumbs, and pour the leftover syrup inside.
    - Blend two thirds of the marshmallows with the milk for 30 seconds.
    - Add the ice cream and remaining crumbs and blend for 10 seconds.
    - Pour and top with the rest of the toasted marshmallows.
  servingTip: It is some consolation when rain cancels the campfire.
  info: Toast the marshmallows well past golden, to the edge of burnt. The char is what you taste in the shake, and pale ones add nothing except sugar.
  illustrationSpec:
    colors: ['#EEDCBE', '#CFAE82']
    texture: speckled
    topping: marshmallows
    drizzle: chocolate
    rim: crumbs
    effects: [straw]

- id: birthday-cake-milkshake
  name: Birthday Cake Milkshake
  sourceId: traditional
  tags: [Dessert, Sweet, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vanilla cake, amount: 65, unit: g, note: With its frosting }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: sprinkles, amount: 1.5, unit: tbsp }
    - { name: milk, amount: 135, unit: ml }
    - { name: almond extract, amount: 0.125, unit: tsp }
    - { name: whipped cream, amount: 25, unit: g, isOptional: true }
  steps:
    - Blend the cake, milk and almond extract for 20 seconds, until no crumbs remain.
    - Add the ice cream and blend on low for 10 seconds.
    - Stir in most of the sprinkles with a spoon. In the blender their colors would run together into gray.
    - Pour at once and finish with whipped cream and the remaining sprinkles.
  servingTip: Stand a candle in the cream for a birthday breakfast, and take it out before the straw goes in.
  info: A leftover slice or a store-bought cupcake works, and almond extract supplies the bakery smell. Many versions call for dry cake mix, but its raw flour is not safe to eat.
  illustrationSpec:
    colors: ['#FFF3CE', '#FBE0B4']
    texture: speckled
    topping: whipped-cream
    dusting: sprinkles
    effects: [straw]

- id: blueberry-cheesecake-milkshake
  name: Blueberry Cheesecake Milkshake
  sourceId: traditional
  tags: [Dessert, Berry, Creamy, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 25
  ingredients:
    - { name: blueberries, amount: 100, unit: g }
    - { name: cream cheese, amount: 45, unit: g, note: Softened }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 90, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: lemon juice, amount: 2, unit: tsp }
    - { name: graham crackers, amount: 15, unit: g, note: Crushed }
  steps:
    - Simmer all but a few of the blueberries with the sugar and lemon juice for 4 minutes, until they burst, then freeze for 15 minutes.
    - Blend the cream cheese and milk for 20 seconds, until there are no white specks.
    - Add the ice cream and half of the cooled berries and blend for 10 seconds.
    - Spoon the remaining compote into the glass, pour in the shake, and top with the cracker crumbs and raw berries.
  servingTip: Divide it among small glasses when you want a cheesecake course without turning on the oven.
  info: Use cream cheese from a block, since the whipped kind has too little tang. It must be smooth before the ice cream goes in, as the cold fixes any lumps for good.
  illustrationSpec:
    colors: ['#DCC6E6', '#B592CE', '#62388E']
    texture: speckled
    dusting: crumbs
    garnishes: [blueberry]
    effects: [straw]

- id: key-lime-pie-milkshake
  name: Key Lime Pie Milkshake
  sourceId: traditional
  tags: [Dessert, Citrus, Summer, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: lime juice, amount: 37.5, unit: ml, note: From Key limes if possible }
    - { name: sweetened condensed milk, amount: 2, unit: tbsp }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: graham crackers, amount: 15, unit: g, note: Finely crushed }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: lime, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Run a dab of the condensed milk around the rim of the glass and press it into the cracker crumbs.
    - Stir a third of the lime juice into the remaining condensed milk and wait 2 minutes, until it thickens like pie filling.
    - Blend the filling with the ice cream and milk for 15 seconds, adding the rest of the juice as it runs. Stir in the leftover crumbs.
    - Pour, then add the whipped cream and lime wheel.
  servingTip: Bring it out after crab cakes or peel-and-eat shrimp.
  info: Lime juice sets condensed milk smoothly but curdles fresh milk, so never let it sit in the blender with the milk alone. Like the Florida pie, the shake should be pale yellow and never green.
  illustrationSpec:
    colors: ['#FBF8D2', '#EEEDA8']
    texture: creamy
    topping: whipped-cream
    rim: crumbs
    garnishes: [lime-wheel]
    effects: [straw]

- id: caramel-apple-milkshake
  name: Caramel Apple Milkshake
  sourceId: original
  tags: [Dessert, Fruity, Fall, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 32
  ingredients:
    - { name: apple cider, amount: 180, unit: ml }
    - { name: caramel sauce, amount: 1.5, unit: tbsp }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: peanuts, amount: 2, unit: tsp, note: 'Chopped, to top', isOptional: true }
    - { name: green apple, amount: 1, unit: slice, note: To garnish, isOptional: true }
  steps:
    - Boil the cider in a small pan for about 10 minutes, until only a quarter of it is left.
    - Stir in half of the caramel and chill the syrup in the freezer for 15 minutes.
    - Blend it with the ice cream and milk for 15 seconds.
    - Pour, drizzle with the remaining caramel, and add the peanuts and apple slice.
  servingTip: Cut the rest of the apple into wedges for dunking.
  info: Boiled down, cider becomes a tart syrup with more apple flavor than any amount of fresh fruit could bring. Watch the last minute closely, because it goes from syrup to scorched very fast.
  illustrationSpec:
    colors: ['#F4DCAC', '#E0B470']
    texture: creamy
    dusting: nuts
    drizzle: caramel
    garnishes: [green-apple]
    effects: [straw]

- id: banana-split-milkshake
  name: Banana Split Milkshake
  sourceId: traditional
  tags: [Dessert, Fruity, Chocolate, Kid-friendly]
  glass: Milkshake glass
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: banana, amount: 140, unit: g, note: 'Peeled, plus slices to garnish' }
    - { name: vanilla ice cream, amount: 330, unit: g }
    - { name: strawberries, amount: 100, unit: g, note: Hulled }
    - { name: pineapple, amount: 80, unit: g, note: 'Canned, drained' }
    - { name: chocolate syrup, amount: 3, unit: tbsp }
    - { name: milk, amount: 120, unit: ml }
    - { name: whipped cream, amount: 40, unit: g, isOptional: true }
    - { name: walnuts, amount: 1, unit: tbsp, note: 'Chopped, to top', isOptional: true }
    - { name: maraschino cherries, amount: 2, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Mash the strawberries with a fork and spoon them into the glasses, then stripe the sides with most of the chocolate syrup.
    - Blend the banana, pineapple and milk for 20 seconds, add the ice cream and blend for 10 seconds more.
    - Pour it gently over the strawberries.
    - Dress each like a sundae, with whipped cream, the last of the syrup, walnuts, a banana slice and a cherry.
  servingTip: Lay out the toppings in bowls and let everyone finish their own glass.
  info: A proper split has three sauces, which are strawberry, pineapple and chocolate. Only one goes in the blender, since all three together make a beige shake that tastes of nothing in particular.
  illustrationSpec:
    colors: ['#FDF0C2', '#FAE4A2', '#EC5C6E']
    isLayered: true
    texture: creamy
    topping: whipped-cream
    dusting: nuts
    drizzle: chocolate
    garnishes: [banana, cherry]
    effects: [straw]

- id: banoffee-milkshake
  name: Banoffee Milkshake
  sourceId: traditional
  tags: [Dessert, Sweet, Fruity]
  glass: Can glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: banana, amount: 100, unit: g, note: Sliced and frozen }
    - { name: dulce de leche, amount: 2, unit: tbsp }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: milk, amount: 150, unit: ml }
    - { name: graham crackers, amount: 15, unit: g, note: Or digestive biscuits }
    - { name: whipped cream, amount: 25, unit: g, note: Unsweetened }
    - { name: instant coffee, amount: 0.125, unit: tsp, isOptional: true }
  steps:
    - Crush the instant coffee to dust and fold it through the whipped cream.
    - Smear a third of the dulce de leche inside the glass, and save a slice of banana.
    - Blend the remaining dulce de leche and banana with the milk for 30 seconds, then pulse in the ice cream.
    - Pour, spoon on the coffee cream, and finish with the crumbled crackers and the banana slice.
  servingTip: A pot of strong, unsweetened tea is the English way to cope with it.
  info: Banoffee pie, banana plus toffee, came from the Hungry Monk restaurant in East Sussex in the early 1970s. The original had coffee in its cream, a bitter touch that the shake needs just as much.
  illustrationSpec:
    colors: ['#F2DAA6', '#DBAE68']
    texture: creamy
    topping: whipped-cream
    toppingColor: '#F5E8D2'
    dusting: crumbs
    drizzle: caramel
    garnishes: [banana]
    effects: [straw]

- id: black-forest-milkshake
  name: Black Forest Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Fruity, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: cherries, amount: 90, unit: g, note: 'Jarred sour ones, pitted and drained' }
    - { name: chocolate ice cream, amount: 230, unit: g }
    - { name: whipped cream, amount: 35, unit: g }
    - { name: milk, amount: 75, unit: ml }
    - { name: cherry syrup, amount: 15, unit: ml }
    - { name: dark chocolate, amount: 5, unit: g, note: Shaved }
  steps:
    - Put a cherry aside. Pulse the others with the syrup to a rough sauce and tip half of it into the glass.
    - Add the milk and ice cream to the sauce left in the blender and run it for 15 seconds.
    - Pour in half of the shake, add a layer of whipped cream, then pour in the rest.
    - Cover with the remaining cream, a thatch of chocolate shavings and the cherry.
  servingTip: Serve it at four o'clock with black coffee, in place of the cake.
  info: Sour morello cherries are what keep the German cake from being merely rich, and sweet ones will not do the same. For adults, a spoonful of kirsch in the sauce completes the likeness.
  illustrationSpec:
    colors: ['#7E4C3C', '#FBF2E2', '#6C3C30', '#981C38']
    isLayered: true
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    garnishes: [cherry]
    effects: [straw]

- id: red-velvet-milkshake
  name: Red Velvet Milkshake
  sourceId: traditional
  tags: [Dessert, Creamy, Holiday, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: red velvet cake, amount: 70, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: buttermilk, amount: 120, unit: ml }
    - { name: cream cheese, amount: 20, unit: g, note: Softened }
    - { name: cocoa powder, amount: 1, unit: tsp }
    - { name: food coloring, unit: to_taste, note: Red, isOptional: true }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Rub an unfrosted corner of the cake into fine crumbs and keep them for the top.
    - Blend the rest of the cake with the buttermilk, cream cheese and cocoa for 25 seconds.
    - Add the ice cream and blend for 10 seconds. It will be a dusky pink, so add coloring if you want a true red.
    - Pour, top with whipped cream and scatter the crumbs over it.
  servingTip: Split it between two coupes on Valentine's Day.
  info: Under its color, red velvet is the taste of buttermilk, vanilla and a very little cocoa. Repeating those in the blender keeps the cake from getting lost in the ice cream.
  illustrationSpec:
    colors: ['#D6606A', '#AE2C40']
    texture: creamy
    topping: whipped-cream
    dusting: crumbs
    effects: [straw]

- id: tiramisu-milkshake
  name: Tiramisu Milkshake
  sourceId: traditional
  tags: [Dessert, Creamy, After dinner]
  glass: Wine glass
  servings: 1
  prepMinutes: 15
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: mascarpone, amount: 40, unit: g }
    - { name: ladyfingers, amount: 25, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 45, unit: ml }
    - { name: cocoa powder, amount: 0.5, unit: tsp }
  steps:
    - Pour the espresso into a saucer and cool it in the freezer for 10 minutes.
    - Keep a ladyfinger dry. Roll the others quickly in the espresso and break them into the bottom of the glass.
    - Blend the leftover espresso with the milk and ice cream for 10 seconds, then pulse in the mascarpone.
    - Pour it over the soaked pieces, sift the cocoa across the top and stand the dry ladyfinger in it.
  servingTip: End a pasta dinner with it, and give out spoons for the coffee-soaked layer.
  info: Mascarpone goes in last because it is so rich that a blender can churn it into grains of butter. A custard-style French vanilla ice cream supplies the egg yolk flavor of the real dessert.
  illustrationSpec:
    colors: ['#F0DFC2', '#D8B88C', '#8E5E38']
    texture: creamy
    dusting: cocoa
    garnishes: [ladyfinger]

- id: cookie-dough-milkshake
  name: Cookie Dough Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Sweet, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: edible cookie dough, amount: 65, unit: g }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: milk, amount: 120, unit: ml }
    - { name: chocolate chips, amount: 1, unit: tbsp, note: Miniature }
    - { name: salt, unit: to_taste }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Roll half of the cookie dough into pea-sized balls and put them in the freezer while you work.
    - Blend the other half with the milk and a pinch of salt for 20 seconds, until the milk tastes of brown sugar.
    - Add the ice cream, blend for 10 seconds, and stir in most of the dough balls and chips.
    - Pour into a jar and top with whipped cream and what is left of both.
  servingTip: This is sleepover food, and a spoon will be more use than a straw.
  info: Use only dough that is labeled safe to eat raw. Ordinary dough is a risk because of its uncooked flour as well as its eggs.
  illustrationSpec:
    colors: ['#F1E0C0', '#D9BC8E']
    texture: speckled
    topping: whipped-cream
    dusting: chocolate
    effects: [straw]

- id: cookie-butter-milkshake
  name: Cookie Butter Milkshake
  aliases: [Biscoff Milkshake]
  sourceId: traditional
  tags: [Dessert, Spiced, Modern classic, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: cookie butter, amount: 3, unit: tbsp }
    - { name: vanilla ice cream, amount: 200, unit: g }
    - { name: speculoos cookies, amount: 16, unit: g }
    - { name: milk, amount: 150, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
  steps:
    - Melt a third of the cookie butter in the microwave for 15 seconds and drip it down the inside of a cold glass, where it will set.
    - Blend the rest with the milk until smooth, then add the ice cream and blend for 12 seconds.
    - Pour, add the whipped cream and crush the cookies over it in your fist.
  servingTip: The cookies were made to go with coffee, so pour a shot of espresso into an adult's glass.
  info: Cookie butter is ground Belgian speculoos, tasting of caramelized sugar and cinnamon. The crunchy kind leaves tiny crisp bits that survive the milk better than the cookies do.
  illustrationSpec:
    colors: ['#E9C69A', '#CF9A5C']
    texture: creamy
    topping: whipped-cream
    dusting: crumbs
    drizzle: caramel
    garnishes: [speculoos]
    effects: [straw]

- id: rocky-road-milkshake
  name: Rocky Road Milkshake
  sourceId: traditional
  tags: [Dessert, Chocolate, Nutty, Kid-friendly]
  glass: Pint
  servings: 1
  prepMinutes: 12
  ingredients:
    - { name: chocolate ice cream, amount: 260, unit: g }
    - { name: marshmallows, amount: 25, unit: g, note: Miniature }
    - { name: almonds, amount: 20, unit: g, note: 'Roasted, salted and chopped' }
    - { name: milk, amount: 105, unit: ml }
    - { name: chocolate syrup, amount: 2, unit: tsp, note: To drizzle, isOptional: true }
  steps:
    - Microwave half of the marshmallows with a splash of the milk for 15 seconds and stir them into a sticky cream. Let it cool for 5 minutes.
    - Blend the ice cream and remaining milk for 15 seconds, then stir in half of the almonds.
    - Pour it into the glass, dropping in spoonfuls of the marshmallow cream as you go.
    - Heap the other marshmallows and almonds on top and drizzle with the syrup.
  servingTip: Skip the straw, which will not get far on this road.
  info: Marshmallows turn rubbery when they are buried in something frozen, so the ones inside are melted and only those on top stay whole. Walnuts have as good a claim to the flavor as almonds do.
  illustrationSpec:
    colors: ['#946648', '#633A24']
    texture: speckled
    topping: marshmallows
    drizzle: chocolate

- id: lemon-meringue-milkshake
  name: Lemon Meringue Milkshake
  sourceId: original
  tags: [Dessert, Citrus, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: lemon curd, amount: 60, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: meringues, amount: 12, unit: g }
    - { name: milk, amount: 75, unit: ml }
    - { name: lemon juice, amount: 15, unit: ml }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: lemon, amount: 1, unit: slice, note: 'Wheel, to garnish', isOptional: true }
  steps:
    - Brush a spoonful of the lemon curd in a spiral inside the glass.
    - Blend the remaining curd with the milk and ice cream for 12 seconds.
    - Add the lemon juice with the motor running, so that it is mixed in before it can curdle anything.
    - Pour, top with the whipped cream, break the meringues over it in big shards and add the lemon wheel.
  servingTip: Shortbread fingers on the side supply the missing crust.
  info: Curd carries the buttery, cooked-lemon taste of pie filling. Jarred curd is milder than homemade, so if you have made your own you may not need the extra juice.
  illustrationSpec:
    colors: ['#FFF6B8', '#FCE670']
    texture: creamy
    topping: whipped-cream
    garnishes: [lemon-wheel]
    effects: [straw]

- id: pumpkin-milkshake
  name: Pumpkin Milkshake
  sourceId: traditional
  tags: [Dessert, Spiced, Fall, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 22
  ingredients:
    - { name: pumpkin purée, amount: 70, unit: g }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: pumpkin pie spice, amount: 0.5, unit: tsp, note: Plus a pinch for dusting }
    - { name: brown sugar, amount: 1, unit: tbsp }
    - { name: milk, amount: 90, unit: ml }
    - { name: whipped cream, amount: 25, unit: g, isOptional: true }
  steps:
    - Stir the pumpkin, sugar and spice in a small pan over medium heat for 3 minutes, until darker and shiny.
    - Whisk in the milk off the heat and cool the mixture in the freezer for 15 minutes.
    - Blend it with the ice cream for 15 seconds.
    - Pour, add the whipped cream and dust with a little more spice.
  servingTip: Make it while the jack-o'-lanterns are being carved, but from a can, since carving pumpkins are watery.
  info: Pumpkin straight from the can tastes like raw squash. A few minutes in a pan drives that off and opens up the spices, as the oven does for a pie.
  illustrationSpec:
    colors: ['#F8CE92', '#EBA558']
    texture: creamy
    topping: whipped-cream
    dusting: cinnamon
    effects: [straw]

- id: candy-cane-milkshake
  name: Candy Cane Milkshake
  aliases: [Peppermint Milkshake]
  sourceId: traditional
  tags: [Dessert, Holiday, Winter, Kid-friendly]
  glass: Milkshake glass
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: candy canes, amount: 25, unit: g, note: For crushing }
    - { name: vanilla ice cream, amount: 260, unit: g }
    - { name: milk, amount: 105, unit: ml }
    - { name: dark chocolate, amount: 10, unit: g, note: Grated }
    - { name: whipped cream, amount: 20, unit: g, isOptional: true }
    - { name: candy cane, amount: 1, unit: piece, note: 'Whole, to garnish', isOptional: true }
  steps:
    - Crush the candy canes, except the garnish, in a sturdy bag until they are as fine as coarse sugar. Large shards are sharp.
    - Stir them into the milk and leave for 5 minutes, until it turns pink.
    - Blend the milk, with any undissolved candy, and the ice cream for 15 seconds, then stir in the chocolate.
    - Pour, top with whipped cream and hook the whole cane over the rim.
  servingTip: It is a cheerful way to use up the canes on the day the tree comes down.
  info: The candy provides the mint, the color and a fine crackle, so no extract or dye is needed. Round red and white peppermints work just as well.
  illustrationSpec:
    colors: ['#FEE2E6', '#F9B6C2']
    texture: speckled
    topping: whipped-cream
    garnishes: [candy-cane]
    effects: [straw]

- id: toasted-cornflake-milkshake
  name: Toasted Cornflake Milkshake
  aliases: [Cereal Milk Shake]
  sourceId: traditional
  tags: [Dessert, Modern classic, Sweet, Kid-friendly]
  glass: Can glass
  servings: 1
  prepMinutes: 50
  ingredients:
    - { name: cornflakes, amount: 40, unit: g }
    - { name: whole milk, amount: 180, unit: ml, note: Cold }
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: brown sugar, amount: 1, unit: tsp }
    - { name: salt, unit: to_taste }
  steps:
    - Toast the cornflakes at 150°C (300°F) for 12 minutes, until a deeper gold, and cool them for 5 minutes.
    - Save a handful, and steep the rest in the milk in the refrigerator for 20 minutes.
    - Strain, pressing lightly so that the milk comes through but the mush does not. You will lose nearly half.
    - Blend the strained milk with the sugar, a pinch of salt and the ice cream for 15 seconds.
    - Pour and crumble the saved flakes on top.
  servingTip: Saturday morning, in pajamas and in front of cartoons, is the proper setting.
  info: Pastry chef Christina Tosi made the milk at the bottom of the bowl famous as a flavor at Milk Bar in New York. Any cereal can be steeped, and sugary ones need neither the toasting nor the brown sugar.
  illustrationSpec:
    colors: ['#FCEFC8', '#F2D998']
    texture: creamy
    dusting: crumbs
    effects: [straw]

- id: eton-mess-milkshake
  name: Eton Mess Milkshake
  sourceId: original
  tags: [Dessert, Berry, Summer, Kid-friendly]
  glass: Hurricane
  servings: 1
  prepMinutes: 8
  ingredients:
    - { name: strawberries, amount: 140, unit: g, note: Hulled }
    - { name: meringues, amount: 24, unit: g }
    - { name: vanilla ice cream, amount: 165, unit: g }
    - { name: whipped cream, amount: 40, unit: g, note: Unsweetened }
    - { name: milk, amount: 45, unit: ml }
  steps:
    - Keep a strawberry for the rim and crush the others roughly with a fork.
    - Blend half of the crushed fruit with the ice cream and milk for 12 seconds.
    - Break the meringues into the whipped cream, add the remaining fruit and fold just twice.
    - Drop the shake and the cream into the glass in untidy alternating spoonfuls, and add the whole berry.
  servingTip: Assemble it only when people are sitting down, as meringue dissolves in five minutes.
  info: The English dessert of berries, cream and broken meringue takes its name from Eton College. Meringues are nearly all sugar, so neither the fruit nor the cream needs any.
  illustrationSpec:
    colors: ['#FDEBE6', '#F6A2B0', '#FCE0DE', '#F07C90']
    texture: speckled
    topping: whipped-cream
    drizzle: berry
    garnishes: [strawberry]

- id: loaded-chocolate-milkshake
  name: Loaded Chocolate Milkshake
  aliases: [Freakshake]
  sourceId: traditional
  tags: [Dessert, Chocolate, Modern classic, Kid-friendly]
  glass: Jar
  servings: 1
  prepMinutes: 20
  ingredients:
    - { name: chocolate ice cream, amount: 200, unit: g }
    - { name: brownie, amount: 50, unit: g, note: A slab wider than the jar }
    - { name: chocolate hazelnut spread, amount: 2, unit: tbsp }
    - { name: milk, amount: 150, unit: ml }
    - { name: whipped cream, amount: 40, unit: g, note: Stiff }
    - { name: sprinkles, amount: 1, unit: tbsp }
    - { name: marshmallows, amount: 15, unit: g }
    - { name: caramel sauce, amount: 1, unit: tbsp }
    - { name: strawberry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Plaster the hazelnut spread around the outside of the jar's neck, press on most of the sprinkles and freeze for 10 minutes.
    - Lay out every topping now, and thread the marshmallows and strawberry onto a skewer.
    - Blend the ice cream and milk for 15 seconds, fill the jar and put the straw in.
    - Bridge the mouth with the brownie and pipe the whipped cream on top of it.
    - Push the skewer through to pin the tower, then let the caramel and remaining sprinkles fall where they will.
  servingTip: Carry it in on a plate with several spoons, and pull out the skewer before children start.
  info: The craze for towering shakes began in 2015 at Pâtissez, a café in Canberra. The shake itself is kept plain and fairly thin, and the weight of the toppings must rest on the rim of the jar or they will sink.
  illustrationSpec:
    colors: ['#A67858', '#70442C']
    texture: creamy
    topping: whipped-cream
    dusting: sprinkles
    drizzle: caramel
    garnishes: [strawberry]
    effects: [straw]

- id: churro-milkshake
  name: Churro Milkshake
  sourceId: original
  tags: [Dessert, Spiced, Sweet, Kid-friendly]
  glass: Collins
  servings: 1
  prepMinutes: 16
  ingredients:
    - { name: vanilla ice cream, amount: 230, unit: g }
    - { name: ground cinnamon, amount: 0.75, unit: tsp }
    - { name: dulce de leche, amount: 1, unit: tbsp }
    - { name: cornflakes, amount: 15, unit: g, note: Crushed }
    - { name: butter, amount: 2, unit: tsp }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: milk, amount: 105, unit: ml }
  steps:
    - Mix the sugar and cinnamon on a saucer. Coat the rim of the glass thinly with dulce de leche and roll it in the mixture.
    - Fry the cornflakes in the butter for 2 minutes, until golden brown, toss them with the leftover cinnamon sugar and cool for 8 minutes.
    - Blend the milk, ice cream and remaining dulce de leche with half of the fried crumbs for 15 seconds.
    - Pour and cover with the other half.
  servingTip: If a stand near you sells hot churros, buy some for dunking.
  info: Cinnamon alone makes only a cinnamon shake; the taste of something fried is what says churro. Buttered flakes provide it and stay crisp, whereas a real churro turns to paste in the blender.
  illustrationSpec:
    colors: ['#F2DDB8', '#DCB580']
    texture: speckled
    dusting: crumbs
    rim: sugar
    effects: [straw]
